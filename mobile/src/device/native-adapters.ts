import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '../ports/adapters';
import { createCrashReporter } from './crashlytics';
import { expoCrypto } from './crypto';
import { nativeMedia } from './media';
import { createNetworkMonitor } from './network';
import { nativeScanner } from './scanner';
import { secureStore } from './secure-store';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    openSqlite: openDatabaseAsync,
    deleteSqlite: deleteDatabaseAsync,
    storage: AsyncStorage,
    secrets: secureStore,
    crypto: expoCrypto,
    network: createNetworkMonitor(),
    scanner: nativeScanner,
    media: nativeMedia,
    crashReporter: createCrashReporter(),
  };
}
