import type { ScannerCameraProps } from '@laneworth/mobile/src/ports/scanner';
import { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import { prepareBarcodeReader } from './barcode-reading';

/** expo-camera mirrors a webcam, which would show the VIN backwards. */
const UNMIRRORED_VIDEO_CSS = '.scanner-camera video { transform: none !important }';

export function BrowserCamera({
  onBarcodeScanned,
  onCameraReady,
  ...props
}: ScannerCameraProps): ReactNode {
  const [isReaderPrepared, setIsReaderPrepared] = useState(false);
  useEffect(() => {
    prepareBarcodeReader().then(() => setIsReaderPrepared(true), console.warn);
  }, []);

  // expo-camera's own `onCameraReady` fires before the video has a frame to capture.
  return (
    <div className="scanner-camera" onCanPlayThroughCapture={onCameraReady}>
      <style>{UNMIRRORED_VIDEO_CSS}</style>
      <CameraView {...props} onBarcodeScanned={isReaderPrepared ? onBarcodeScanned : undefined} />
    </div>
  );
}
