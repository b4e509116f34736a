import '@expo/metro-runtime';
import { AppRoot } from '@laneworth/mobile/src/AppRoot';
import { expoCrypto } from '@laneworth/mobile/src/device/crypto';
import { createNetworkMonitor } from '@laneworth/mobile/src/device/network';
import type { Adapters } from '@laneworth/mobile/src/ports/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { API_PORT } from '../ports';
import { openBrowserSqlite } from './browser-sqlite';
import { localBilling } from './local-billing';
import { browserMedia } from './media';
import { browserScanner } from './scanner';
import { TestLogins } from './TestLogins';

/** The static export that browser tests use is served with the API under /api. */
const apiUrl = __DEV__ ? `http://127.0.0.1:${API_PORT}` : `${location.origin}/api`;

const adapters: Adapters = {
  apiUrl,
  openSqlite: openBrowserSqlite,
  deleteSqlite: deleteDatabaseAsync,
  storage: AsyncStorage,
  secrets: AsyncStorage,
  crypto: expoCrypto,
  network: createNetworkMonitor(),
  scanner: browserScanner,
  media: browserMedia,
  crashReporter: { recordError: console.error },
  // A first `npm run dev` is still publishing history when the app opens.
  syncIntervalMs: __DEV__ ? 30_000 : undefined,
  billing: localBilling,
  SignInAccessory: TestLogins,
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
