import { createRotatedCopy } from '@laneworth/mobile/src/device/scanner/rotated-copy';
import type { ScannerAdapters } from '@laneworth/mobile/src/ports/scanner';
import { readBarcodes } from './barcode-reading';
import { BrowserCamera } from './BrowserCamera';
import { recognizeText } from './text-recognition';

export const browserScanner: ScannerAdapters = {
  Camera: BrowserCamera,
  recognizer: {
    createRotatedCopy,
    recognizeText,
    readBarcodes,
    discardImage: (uri) => URL.revokeObjectURL(uri),
  },
  // A computer has no haptics.
  signalSuccess: () => Promise.resolve(),
};
