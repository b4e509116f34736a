import { createVinDecoder } from '@laneworth/catalog';
import { computeOnce } from '@laneworth/core/collections';
import type { DecodedVin } from '@laneworth/core/vin';

const getDecoder = computeOnce(createVinDecoder);

/** The first call in a process loads the built-in catalog and the vPIC extract. */
export function decodeVin(vin: string): DecodedVin {
  return getDecoder()(vin);
}
