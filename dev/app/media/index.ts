import { showToast } from '@laneworth/mobile/src/components/ui/Toast';
import type { MediaAdapters } from '@laneworth/mobile/src/ports/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { CaptureView, stopStream } from './CaptureView';
import { browserEncoder } from './encoder';
import { browserFiles } from './files';

/** Resolves to the name of the error that opening the device gives, or null. */
async function probeDevice(constraints: MediaStreamConstraints): Promise<string | null> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return null;
  } catch (error) {
    return (error as Error).name;
  }
}

export const browserMedia: MediaAdapters = {
  files: browserFiles,
  encoder: browserEncoder,
  CaptureView,
  async requestCaptureAccess(kind) {
    // A missing camera is not a refusal: `CaptureView` reports it.
    const hasCamera = (await probeDevice({ video: true })) !== 'NotAllowedError';
    const hasMicrophone =
      hasCamera && kind === 'video' && (await probeDevice({ audio: true })) === null;
    return { hasCamera, hasMicrophone };
  },
  async pickFromGallery(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      allowsMultipleSelection: maxCount > 1,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  openSettings: async () =>
    showToast('In a browser, use the site settings beside the address bar.', 'accent'),
  async shareCsv({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
