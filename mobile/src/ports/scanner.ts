import type { BarcodeType, CameraView, CameraViewProps } from 'expo-camera';
import type { ComponentType, Ref } from 'react';

export type ScannerCameraProps = CameraViewProps & { ref?: Ref<CameraView> };

export interface ImageRecognizer {
  /** Saves a copy that is turned clockwise by `degrees` and sized for recognition. */
  createRotatedCopy: (uri: string, degrees: number) => Promise<string>;
  recognizeText: (uri: string) => Promise<string>;
  /** Resolves to the content of each barcode. */
  readBarcodes: (uri: string, types: BarcodeType[]) => Promise<string[]>;
  /** Deletes a temporary image. It never deletes from the user's photo library. */
  discardImage: (uri: string) => void;
}

export interface ScannerAdapters {
  Camera: ComponentType<ScannerCameraProps>;
  recognizer: ImageRecognizer;
  /** Lets the user feel that a VIN was read. */
  signalSuccess: () => Promise<void>;
}
