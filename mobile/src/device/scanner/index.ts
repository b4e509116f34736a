import TextRecognition from '@react-native-ml-kit/text-recognition';
import { CameraView, scanFromURLAsync } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ImageRecognizer, ScannerAdapters } from '../../ports/scanner';
import { createRotatedCopy } from './rotated-copy';

const recognizer: ImageRecognizer = {
  createRotatedCopy,
  recognizeText: async (uri) => (await TextRecognition.recognize(uri)).text,
  async readBarcodes(uri, types) {
    // This rejects on Android without Google Play services, where the text can still be read. On
    // iOS it reads only QR codes, although the live preview reads every type.
    const barcodes = await scanFromURLAsync(uri, types).catch(() => []);
    return barcodes.map(({ data }) => data);
  },
  discardImage(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

export const nativeScanner: ScannerAdapters = {
  Camera: CameraView,
  recognizer,
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
