import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '../ports/adapters';
import { createCrashReporter } from './crashlytics';
import { expoCrypto } from './crypto';
import { createNetworkMonitor } from './network';
import { secureStore } from './secure-store';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    openSqlite: openDatabaseAsync,
    storage: AsyncStorage,
    secrets: secureStore,
    crypto: expoCrypto,
    network: createNetworkMonitor(),
    crashReporter: createCrashReporter(),
  };
}
