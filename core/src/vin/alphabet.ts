export const VIN_LENGTH = 17;

/** In ASCII order. A VIN has no I, O or Q. */
export const VIN_ALPHABET = '0123456789ABCDEFGHJKLMNPRSTUVWXYZ';

export const VIN_REGEX = new RegExp(`^[${VIN_ALPHABET}]{${VIN_LENGTH}}$`);

/** Replaces I with 1, and O and Q with 0. */
export function replaceForbiddenLetters(text: string): string {
  return text.replace(/I/g, '1').replace(/[OQ]/g, '0');
}

/** Positions 1-3: the world manufacturer identifier (WMI). */
export function getManufacturerCode(vin: string): string {
  return vin.slice(0, 3);
}

/** Lists the low-volume form of the code (positions 1-3 and 12-14), then the ordinary one. */
export function listManufacturerCodes(vin: string): string[] {
  return [getManufacturerCode(vin) + vin.slice(11, 14), getManufacturerCode(vin)];
}
