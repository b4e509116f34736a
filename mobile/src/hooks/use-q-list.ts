import { toCalendarDate } from '@laneworth/core/calendar';
import type { QListItem } from '@laneworth/core/q-list';
import { calculateMatrix } from '@laneworth/core/valuation';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { qListText } from '../i18n/q-list';
import { formatQListCsv } from '../lib/q-list/csv';
import type { ItemSummary, QListRow } from '../lib/q-list/rows';
import { hasCurrentValues } from '../lib/q-list/snapshots';
import {
  createNoteDraft,
  type NoteDraft,
  type NoteDraftState,
} from '../services/q-list/note-draft';
import { Q_LIST_QUERY_SCOPE, type QList, type SavedItem } from '../services/q-list/open-q-list';
import { useGuideEntry } from './use-guide';
import { useAppServices, useUserServices } from './use-services';
import { useGuideStatus } from './use-sync';

export function useQList(): QList {
  return useUserServices().qList;
}

/** A screen that is covered reads nothing until it shows again. */
export function useQListRows(): UseQueryResult<QListRow[]> {
  const { listRows } = useQList();
  return useQuery({
    queryKey: [Q_LIST_QUERY_SCOPE, 'rows'],
    queryFn: listRows,
    structuralSharing: false,
    subscribed: useIsFocused(),
  });
}

/** The data is null for an unknown or deleted item. */
export function useSavedItem(itemId: string | undefined): UseQueryResult<SavedItem | null> {
  const { findItem } = useQList();
  return useQuery({
    queryKey: [Q_LIST_QUERY_SCOPE, 'item', itemId],
    queryFn: itemId === undefined ? skipToken : () => findItem(itemId),
    gcTime: 0,
  });
}

export function useQListSyncError(): string | null {
  return useStore(useQList().sync.store, (state) => state.errorMessage);
}

/** Today's total at the saved inputs, or null if the guide has none that is comparable. */
export function useTodayTotal({
  styleId,
  inputs,
  figureKey,
  isSample,
}: ItemSummary): number | null {
  const { data: entry } = useGuideEntry(styleId);
  const guideStatus = useGuideStatus();
  if (!entry || guideStatus?.isSample !== isSample) return null;
  return hasCurrentValues(entry, guideStatus.valueDate)
    ? calculateMatrix(entry, inputs, figureKey).total
    : null;
}

export function useNoteDraft(item: QListItem): NoteDraft & NoteDraftState {
  const { saveNote } = useQList();
  const [draft] = useState(() => createNoteDraft(saveNote, item));
  useEffect(() => {
    if (item.note !== draft.store.getState().text) void draft.reconcileText();
  }, [draft, item.note]);
  return { ...draft, ...useStore(draft.store) };
}

export function useCsvSharing(
  onError: (error: Error) => void,
): UseMutationResult<void, Error, readonly ItemSummary[]> {
  const { shareCsv } = useAppServices().adapters.media;
  return useMutation({
    mutationFn: (rows) =>
      shareCsv({
        name: qListText.formatFileName(toCalendarDate(new Date())),
        content: formatQListCsv(rows),
      }),
    onError,
  });
}
