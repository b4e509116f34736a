import type { GuideEntry } from '@laneworth/core/valuation';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { pushRoute } from '../lib/navigation';
import {
  createLookupHref,
  createValuesHref,
  type LookupTarget,
  type ValuesTarget,
} from '../lib/routes';
import {
  createEntryQuery,
  createModelEntriesQuery,
  createModelsQuery,
} from '../services/guide-queries';
import { GUIDE_QUERY_SCOPE } from '../services/query-client';
import { useAppServices } from './use-services';

// These put a screen's data in the cache before they navigate, so that its first frame is complete.

export function useLookupOpener(): (target: LookupTarget) => Promise<void> {
  const { guide } = useAppServices();
  const queryClient = useQueryClient();
  const latestTarget = useRef<LookupTarget>(null);

  return async (target) => {
    const { year, make, model } = target;
    latestTarget.current = target;
    if (year !== undefined && make !== undefined) {
      await queryClient.prefetchQuery<unknown>(
        model === undefined
          ? createModelsQuery(guide, year, make)
          : createModelEntriesQuery(guide, year, make, model),
      );
    }
    if (latestTarget.current !== target) return;
    Keyboard.dismiss();
    pushRoute(createLookupHref(target));
  };
}

export function useEntryOpener(): (
  entry: GuideEntry,
  target: Omit<ValuesTarget, 'styleId'>,
) => void {
  const { guide } = useAppServices();
  const queryClient = useQueryClient();

  return (entry, target) => {
    // A sync may just have replaced `entry`, in which case its list is being read again.
    if (queryClient.isFetching({ queryKey: [GUIDE_QUERY_SCOPE] }) === 0) {
      queryClient.setQueryData(createEntryQuery(guide, entry.style.id).queryKey, entry);
    }
    Keyboard.dismiss();
    pushRoute(createValuesHref({ ...target, styleId: entry.style.id }));
  };
}
