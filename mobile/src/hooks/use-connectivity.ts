import { useStore } from 'zustand';
import type { Connectivity } from '../ports/network';
import { isWaitingForWifi } from '../services/sync-controller';
import { usePreference } from './use-preferences';
import { useAppServices } from './use-services';

function useConnectivity(): Connectivity {
  return useStore(useAppServices().connectivity);
}

export function useIsOffline(): boolean {
  return useConnectivity() === 'offline';
}

export function useIsWaitingForWifi(): boolean {
  const [isWifiOnly] = usePreference('isWifiOnly');
  return isWaitingForWifi(useConnectivity(), isWifiOnly);
}
