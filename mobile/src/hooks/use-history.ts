import type { ValuationInputs } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { addLookup, type Lookup, removeDuplicateLookups, updateLookup } from '../lib/history';
import { useAppServices, useUserServices } from './use-services';

const RECENT_MAKE_LIMIT = 4;

/** Deferred, so that the lists under Vehicle Values do not delay its keystrokes. */
export function useLookups(): readonly Lookup[] {
  return useDeferredValue(useStore(useUserServices().history, (state) => state.lookups));
}

/** Adds a History entry on mount, and keeps its inputs equal to `inputs` while they are valid. */
export function useLookupRecorder(
  style: VehicleStyle,
  vin: string | null,
  inputs: ValuationInputs | null,
): void {
  const { history, preferences } = useUserServices();
  const [id] = useState(useAppServices().adapters.crypto.createUuid);

  const recordLookup = useEffectEvent(() => {
    if (!inputs) return;
    const lookup = { ...inputs, id, styleId: style.id, vin, createdAt: new Date().toISOString() };
    history.setState(({ lookups }) => ({ lookups: addLookup(lookups, lookup) }));
    preferences.setState(({ recentMakes }) => ({
      recentMakes: [...new Set([style.make, ...recentMakes])].slice(0, RECENT_MAKE_LIMIT),
    }));
  });

  useEffect(() => {
    recordLookup();
    return () => {
      history.setState(({ lookups }) => ({ lookups: removeDuplicateLookups(lookups) }));
    };
  }, [history]);

  useEffect(() => {
    if (inputs) history.setState(({ lookups }) => ({ lookups: updateLookup(lookups, id, inputs) }));
  }, [history, id, inputs]);
}
