import type { Media, MediaKind } from '@laneworth/core/q-list';
import type { Href } from 'expo-router';
import { createHref } from '../routes';

export function createSavedHref(itemId: string): Href {
  return createHref('/saved', { id: itemId });
}

export function createCaptureHref(itemId: string, kind: MediaKind): Href {
  return createHref('/capture', { id: itemId, kind });
}

export function createViewerHref({ itemId, id }: Media): Href {
  return createHref('/viewer', { id: itemId, media: id });
}
