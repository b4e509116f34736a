import type { MediaKind } from '@laneworth/core/q-list';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { CaptureAccess } from '../ports/media';
import { useIsForeground } from './use-foreground';
import { useMediaAdapters } from './use-media';

interface CaptureAccessState {
  accessQuery: UseQueryResult<CaptureAccess>;
  openSettings: () => Promise<void>;
}

/** Asks for access on mount, and again when the user returns from Settings. */
export function useCaptureAccess(kind: MediaKind): CaptureAccessState {
  const { requestCaptureAccess, openSettings } = useMediaAdapters();
  const accessQuery = useQuery({
    queryKey: ['captureAccess', kind],
    queryFn: () => requestCaptureAccess(kind),
    gcTime: 0,
  });
  const { refetch } = accessQuery;
  const isForeground = useIsForeground();
  // Android's permission prompt also backgrounds the app, and must not lead to another prompt.
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    if (!isForeground || !isInSettingsRef.current) return;
    isInSettingsRef.current = false;
    void refetch();
  }, [isForeground, refetch]);

  return {
    accessQuery,
    openSettings() {
      isInSettingsRef.current = true;
      return openSettings();
    },
  };
}
