import type { Media } from '@laneworth/core/q-list';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../../hooks/use-media';

/** Fills its parent, and shows `fallback` until the file is on the device. */
export function MediaThumbnail({
  media,
  fallback,
}: {
  media: Media;
  fallback: ReactNode;
}): ReactNode {
  const { data: uri } = useMediaUri(media, 'thumbnail');
  if (uri === undefined) return fallback;
  return (
    <Image
      source={{ uri }}
      recyclingKey={media.id}
      cachePolicy="memory"
      draggable={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
