import type { Profile } from '@laneworth/core/accounts';

export interface Entitlements {
  isActive: () => Promise<boolean>;
  purchase: (planId: string) => Promise<void>;
  restore: () => Promise<void>;
}

export interface Billing {
  plans: readonly { id: string; label: string }[];
  getEntitlements: (profile: Profile) => Entitlements;
}
