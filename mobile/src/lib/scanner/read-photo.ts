import { findVinCandidates, type VinCandidates } from '@laneworth/core/vin';
import type { BarcodeType } from 'expo-camera';
import type { ImageRecognizer } from '../../ports/scanner';

export const VIN_BARCODE_TYPES: BarcodeType[] = ['code39', 'code128', 'datamatrix', 'qr'];

/** A door-jamb sticker is often mounted sideways, and rarely upside down. */
const ROTATION_DEGREES = [0, 90, 270, 180];

async function readRotatedPhoto(
  recognizer: ImageRecognizer,
  photoUri: string,
  degrees: number,
): Promise<string[]> {
  const uri = await recognizer.createRotatedCopy(photoUri, degrees);
  try {
    const barcodes = await recognizer.readBarcodes(uri, VIN_BARCODE_TYPES);
    // The text is read even after a barcode, because the photo may show a second VIN.
    return [...barcodes, await recognizer.recognizeText(uri)];
  } finally {
    recognizer.discardImage(uri);
  }
}

/** Reads barcodes and text at each rotation, until one gives a VIN or `signal` aborts. */
export async function readPhoto(
  recognizer: ImageRecognizer,
  photoUri: string,
  signal: AbortSignal,
): Promise<VinCandidates> {
  const readings: string[] = [];
  let candidates: VinCandidates = { vins: [], nearMiss: null };
  for (const degrees of ROTATION_DEGREES) {
    if (signal.aborted || candidates.vins.length > 0) break;
    readings.push(...(await readRotatedPhoto(recognizer, photoUri, degrees)));
    candidates = findVinCandidates(readings.join('\n'));
  }
  return candidates;
}
