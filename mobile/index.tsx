import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';
import { AppRoot } from './src/AppRoot';
import { createNativeAdapters } from './src/device/native-adapters';

const adapters = createNativeAdapters(z.string().parse(Constants.expoConfig?.extra?.apiUrl));

registerRootComponent(() => <AppRoot adapters={adapters} />);
