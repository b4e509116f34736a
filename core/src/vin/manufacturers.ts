import { listManufacturerCodes } from './alphabet';
import { MANUFACTURER_CODES } from './manufacturer-codes';

let knownCodes: Set<string> | undefined;

/** Whether vPIC lists the manufacturer code that `vin` starts with. */
export function hasKnownManufacturer(vin: string): boolean {
  const codes = (knownCodes ??= new Set(MANUFACTURER_CODES.trim().split(/\s+/)));
  return listManufacturerCodes(vin).some((code) => codes.has(code));
}
