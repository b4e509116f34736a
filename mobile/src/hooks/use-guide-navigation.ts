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
    const { queryKey } = createEntryQuery(guide, entry.style.id);
    queryClient.setQueryData(queryKey, entry);
    // A sync may have replaced `entry` since its list was read, so the screen reads it again.
    void queryClient.invalidateQueries({ queryKey });
    Keyboard.dismiss();
    pushRoute(createValuesHref({ ...target, styleId: entry.style.id }));
  };
}
