import type { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { Scanner } from '../../hooks/use-scanner';
import { useAppServices } from '../../hooks/use-services';
import { commonText } from '../../i18n/common';
import { scannerText } from '../../i18n/scanner';
import { VIN_BARCODE_TYPES } from '../../lib/scanner/read-photo';
import { Button } from '../ui/Button';
import { CameraControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';

const BARCODE_SETTINGS = { barcodeTypes: VIN_BARCODE_TYPES };

interface ViewfinderProps {
  scanner: Scanner;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onMountError: () => void;
}

export function Viewfinder({
  scanner,
  isTorchOn,
  onToggleTorch,
  onMountError,
}: ViewfinderProps): ReactNode {
  const { Camera } = useAppServices().adapters.scanner;
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  // Only one camera preview can be active, and a link can open another screen above this one.
  const isFocused = useIsFocused();
  const isReading = scanner.state.status !== 'aiming';

  async function takePhoto(): Promise<string | null> {
    const photo = await cameraRef.current?.takePictureAsync({ shutterSound: false });
    return photo?.uri ?? null;
  }

  return (
    <>
      <View style={styles.preview}>
        {isFocused && (
          <Camera
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn && isCameraReady}
            barcodeScannerSettings={BARCODE_SETTINGS}
            onBarcodeScanned={({ data }) => scanner.addBarcode(data)}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramingGuide isReading={isReading} />
      </View>
      <View style={styles.footer}>
        <CameraControls
          isCameraReady={isCameraReady}
          isReading={isReading}
          isTorchOn={isTorchOn}
          onChoosePhoto={scanner.scanLibraryPhoto}
          onTakePhoto={() => scanner.scanPhoto(takePhoto)}
          onToggleTorch={onToggleTorch}
        />
        {isReading ? (
          <Button variant="plain" label={commonText.cancel} onPress={scanner.startAiming} />
        ) : (
          <Button
            variant="plain"
            icon="keypad-outline"
            label={scannerText.typeVin}
            onPress={scanner.startTyping}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  footer: { gap: SPACE.sm, padding: SPACE.md, paddingBottom: SPACE.sm },
});
