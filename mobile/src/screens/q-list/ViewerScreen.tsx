import type { Media } from '@laneworth/core/q-list';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { DarkSurface } from '../../components/q-list/media/DarkSurface';
import { MediaPager } from '../../components/q-list/media/MediaPager';
import { SavedItemGate } from '../../components/q-list/saved/SavedItemGate';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { MessageView } from '../../components/ui/MessageView';
import { ErrorNotice } from '../../components/ui/Notice';
import { navigateBack, PushedPage } from '../../components/ui/Page';
import { useQList } from '../../hooks/use-q-list';
import { mediaText, qListText } from '../../i18n/q-list';
import { getParam } from '../../lib/routes';

function Viewer({ allMedia }: { allMedia: readonly Media[] }): ReactNode {
  const initialId = getParam(useLocalSearchParams(), 'media');
  const [requestedIndex, setRequestedIndex] = useState(() =>
    Math.max(
      0,
      allMedia.findIndex(({ id }) => id === initialId),
    ),
  );
  const [mediaToDelete, setMediaToDelete] = useState<Media | null>(null);
  const count = allMedia.length;
  const deletion = useMutation({
    mutationFn: useQList().deleteMedia,
    onSuccess() {
      setMediaToDelete(null);
      if (count === 1) navigateBack();
    },
  });

  const index = Math.min(requestedIndex, count - 1);
  const media = allMedia[index];
  if (!media) {
    return (
      <PushedPage title={mediaText.title}>
        <MessageView icon="images-outline" title={mediaText.emptyTitle} />
      </PushedPage>
    );
  }

  const name = mediaText.formatPosition(media.kind, index, count);
  return (
    <PushedPage
      title={name}
      accessory={
        <IconButton
          icon="trash-outline"
          tone="bad"
          label={mediaText.formatDelete(media.kind)}
          onPress={() => setMediaToDelete(media)}
        />
      }
    >
      <MediaPager
        media={media}
        name={name}
        hasOthers={count > 1}
        onStep={(step) => setRequestedIndex((index + step + count) % count)}
      />
      {mediaToDelete && (
        <Dialog
          title={mediaText.formatDeleteTitle(mediaToDelete.kind)}
          message={mediaText.deleteMessage}
          confirmLabel={qListText.delete}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(mediaToDelete)}
          onCancel={() => setMediaToDelete(null)}
        >
          <ErrorNotice error={deletion.error} />
        </Dialog>
      )}
    </PushedPage>
  );
}

export function ViewerScreen(): ReactNode {
  return (
    <DarkSurface>
      <SavedItemGate>
        {({ mediaRecords }) => <Viewer allMedia={mediaRecords.map(({ media }) => media)} />}
      </SavedItemGate>
    </DarkSurface>
  );
}
