import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { scannerText } from '../../i18n/scanner';
import { UserFacingError } from '../../lib/errors';

/** A VIN a quarter of this wide still has over 30 pixels a character. Larger images only cost time. */
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.95;

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

function transformImage(original: ImageRef, degrees: number): Promise<ImageRef> {
  const scale = MAX_EDGE_PIXELS / Math.max(original.width, original.height);
  const context = ImageManipulator.manipulate(original);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
  return renderImage(context.rotate(degrees));
}

/** The copy is a JPEG in the cache directory, with the original's EXIF orientation applied. */
export async function createRotatedCopy(uri: string, degrees: number): Promise<string> {
  const original = await renderImage(ImageManipulator.manipulate(uri)).catch((cause: unknown) => {
    throw new UserFacingError(scannerText.failedTitle, { cause });
  });
  const copy = await transformImage(original, degrees).finally(() => original.release());
  const savedCopy = await copy
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => copy.release());
  return savedCopy.uri;
}
