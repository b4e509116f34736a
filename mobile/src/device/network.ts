import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import type { Connectivity, NetworkMonitor } from '../ports/network';

function toConnectivity({ isConnected, type }: NetInfoState): Connectivity {
  if (isConnected === false) return 'offline';
  return type === NetInfoStateType.cellular ? 'cellular' : 'wifi';
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third party's host. The app's own requests already show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getConnectivity: async () => toConnectivity(await NetInfo.fetch()),
    addListener(listener) {
      NetInfo.addEventListener((state) => listener(toConnectivity(state)));
    },
  };
}
