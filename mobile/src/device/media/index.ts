import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import type { MediaAdapters } from '../../ports/media';
import { CaptureView } from './CaptureView';
import { nativeEncoder } from './encoder';
import { documentFiles } from './files';

/**
 * On iOS the picker can resolve while its dismissal is still animating, and emits no event at the end.
 * A `Modal` under it that unmounts by then is not dismissed, and blocks all touches.
 */
const PICKER_DISMISSAL_MS = 700;

export const nativeMedia: MediaAdapters = {
  files: documentFiles,
  encoder: nativeEncoder,
  CaptureView,
  openSettings,
  async requestCaptureAccess(kind) {
    const hasCamera = (await Camera.requestCameraPermissionsAsync()).granted;
    const hasMicrophone =
      hasCamera && kind === 'video' && (await Camera.requestMicrophonePermissionsAsync()).granted;
    return { hasCamera, hasMicrophone };
  },
  async pickFromGallery(kind, maxCount) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    return assets?.map(({ uri }) => uri) ?? [];
  },
  async shareCsv({ name, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
