import {
  MAX_MEDIA_PER_ITEM,
  type Media,
  type MediaKind,
  type MediaVariant,
} from '@laneworth/core/q-list';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { MediaAdapters } from '../ports/media';
import type { MediaImport } from '../services/q-list/media/import-queue';
import type { SavedItem } from '../services/q-list/open-q-list';
import { useIsOffline, useIsWaitingForWifi } from './use-connectivity';
import { useQList } from './use-q-list';
import { useAppServices } from './use-services';

interface MediaUriQuery {
  data: string | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Why a file that is not on the device cannot be fetched now. */
  blocker: 'offline' | 'wifiOnly' | null;
}

export function useMediaAdapters(): MediaAdapters {
  return useAppServices().adapters.media;
}

/** The file on the device, or else the server's copy. */
export function useMediaUri(
  media: Media,
  variant: MediaVariant,
  isCellularAllowed = false,
): MediaUriQuery {
  const { findMediaUri, fetchMediaUri } = useQList();
  const wifiBlocker = useIsWaitingForWifi() && !isCellularAllowed ? 'wifiOnly' : null;
  const blocker = useIsOffline() ? 'offline' : wifiBlocker;

  const local = useQuery({
    queryKey: ['localMedia', media.id, variant],
    queryFn: () => findMediaUri(media, variant),
    gcTime: 0,
  });
  const isRemote = local.data === null;
  const remote = useQuery({
    queryKey: ['remoteMedia', media.id, variant],
    queryFn: ({ signal }) => fetchMediaUri(media, variant, signal),
    enabled: isRemote && blocker === null,
    staleTime: Infinity,
    // A video's signed URL expires.
    gcTime: 0,
  });

  const { data, error, refetch } = isRemote ? remote : local;
  return { data: data ?? undefined, error, refetch, blocker: isRemote && !data ? blocker : null };
}

export function useMediaImports(itemId: string): MediaImport[] {
  const { imports } = useStore(useQList().importQueue.store);
  return imports.filter((mediaImport) => mediaImport.itemId === itemId);
}

/** Opens the gallery, and queues the import of what the user picks. */
export function useGalleryImport(
  { row }: SavedItem,
  kind: MediaKind,
): UseMutationResult<'picked' | 'canceled' | 'denied', Error, void> {
  const { pickFromGallery } = useMediaAdapters();
  const { importMedia } = useQList().importQueue;
  return useMutation({
    async mutationFn() {
      const uris = await pickFromGallery(kind, Math.max(1, MAX_MEDIA_PER_ITEM - row.mediaCount));
      if (uris === 'denied') return 'denied';
      for (const uri of uris) void importMedia({ itemId: row.id, kind, uri });
      return uris.length > 0 ? 'picked' : 'canceled';
    },
  });
}
