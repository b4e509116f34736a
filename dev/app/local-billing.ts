import type { Billing } from '@laneworth/mobile/src/ports/entitlements';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Store any text under this key to see the subscription screen. A purchase removes it. */
const LAPSED_KEY = 'laneworth.dev.lapsed';

/** The local `Entitlements`: active for every approved user. */
export const localBilling: Billing = {
  plans: [{ id: 'monthly', label: 'Subscribe monthly' }],
  getEntitlements: (profile) => ({
    isActive: async () =>
      profile.status === 'approved' && (await AsyncStorage.getItem(LAPSED_KEY)) === null,
    purchase: () => AsyncStorage.removeItem(LAPSED_KEY),
    restore: () => AsyncStorage.removeItem(LAPSED_KEY),
  }),
};
