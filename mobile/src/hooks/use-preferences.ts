import type { RegionCode } from '@laneworth/core/regions';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../stores/preferences';
import { useApprovedAccount } from './use-account';
import { useUserServices } from './use-services';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useUserServices();
  const setValue = useCallback(
    (value: Preferences[Key]) => void preferences.setState({ [key]: value }),
    [preferences, key],
  );
  return [useStore(preferences, (state) => state[key]), setValue];
}

export function useDefaultState(): RegionCode {
  const [defaultState] = usePreference('defaultState');
  const { profile } = useApprovedAccount();
  return defaultState ?? profile.state;
}
