import type { MediaKind } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { useGalleryImport, useMediaAdapters } from '../../../hooks/use-media';
import { mediaText } from '../../../i18n/q-list';
import type { SavedItem } from '../../../services/q-list/open-q-list';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { PermissionNotice } from './PermissionNotice';

interface GalleryButtonProps {
  saved: SavedItem;
  kind: MediaKind;
  onPicked: () => void;
}

export function GalleryButton({ saved, kind, onPicked }: GalleryButtonProps): ReactNode {
  const { openSettings } = useMediaAdapters();
  const gallery = useGalleryImport(saved, kind);

  function openGallery(): void {
    gallery.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'picked') onPicked();
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="images-outline"
        label={mediaText.gallery}
        isBusy={gallery.isPending}
        onPress={openGallery}
      />
      <ErrorNotice error={gallery.error} />
      {gallery.data === 'denied' && (
        <PermissionNotice message={mediaText.galleryDenied} onOpenSettings={openSettings} />
      )}
    </>
  );
}
