import { LIMIT_MESSAGES, MAX_MEDIA_PER_ITEM, type MediaKind } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mediaText } from '../../../i18n/q-list';
import { pushRoute } from '../../../lib/navigation';
import { createCaptureHref } from '../../../lib/q-list/routes';
import type { SavedItem } from '../../../services/q-list/open-q-list';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GalleryButton } from './GalleryButton';

export const CAPTURE_ICONS: Record<MediaKind, IconName> = {
  photo: 'camera-outline',
  video: 'videocam-outline',
};

interface AddMediaSheetProps {
  saved: SavedItem;
  kind: MediaKind;
  /** Called before the camera opens, or after the gallery returns files. It must close the sheet. */
  onProceed: () => void;
  onClose: () => void;
}

/** It stays open under the gallery, because iOS presents nothing while a modal is closing. */
export function AddMediaSheet({ saved, kind, onProceed, onClose }: AddMediaSheetProps): ReactNode {
  function openCamera(): void {
    onProceed();
    pushRoute(createCaptureHref(saved.item.id, kind));
  }

  return (
    <Sheet title={mediaText.add[kind]} onClose={onClose}>
      {saved.row.mediaCount >= MAX_MEDIA_PER_ITEM ? (
        <Notice tone="caution" message={LIMIT_MESSAGES.mediaCount} />
      ) : (
        <View style={layout.tightStack}>
          <Button
            size="large"
            icon={CAPTURE_ICONS[kind]}
            label={mediaText.capture[kind]}
            onPress={openCamera}
          />
          <GalleryButton saved={saved} kind={kind} onPicked={onProceed} />
          <Text variant="caption" tone="muted" isCentered>
            {mediaText.hints[kind]}
          </Text>
        </View>
      )}
    </Sheet>
  );
}
