import { text } from 'node:stream/consumers';
import { findVinCandidates } from '@laneworth/core/vin';

export async function runScan(): Promise<void> {
  console.log(JSON.stringify(findVinCandidates(await text(process.stdin)).vins));
}
