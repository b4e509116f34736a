import { createVinDecoder, type VinDecoder } from '@laneworth/catalog';
import type { DecodedVin } from '@laneworth/core/vin';

let decoder: VinDecoder | undefined;

/** The first call in a process loads the built-in catalog and the vPIC extract. */
export function decodeVin(vin: string): DecodedVin {
  decoder ??= createVinDecoder();
  return decoder(vin);
}
