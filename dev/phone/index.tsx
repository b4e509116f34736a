import { AppRoot } from '@laneworth/mobile/src/AppRoot';
import { createNativeAdapters } from '@laneworth/mobile/src/device/native-adapters';
import type { Adapters } from '@laneworth/mobile/src/ports/adapters';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { localBilling } from '../app/local-billing';
import { TestLogins } from '../app/TestLogins';
import { API_PORT } from '../ports';

// The API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const adapters: Adapters = {
  ...createNativeAdapters(`http://${hostname}:${API_PORT}`),
  billing: localBilling,
  SignInAccessory: TestLogins,
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
