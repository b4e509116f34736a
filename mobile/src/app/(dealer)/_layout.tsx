import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '../../components/ui/QueryView';
import {
  ApprovedAccountContext,
  useApprovedAccount,
  useRegisteredAccount,
} from '../../hooks/use-account';
import { useIsEntitled } from '../../hooks/use-entitlements';
import { useActiveUserServices, UserServicesContext } from '../../hooks/use-services';
import { useAutomaticSync } from '../../hooks/use-sync';
import { SubscriptionScreen } from '../../screens/account/SubscriptionScreen';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** Swiping back from anywhere would compete with the chart's crosshair and the photo pager. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function DealerStack(): ReactNode {
  useAutomaticSync();
  const entitlement = useIsEntitled(useApprovedAccount().profile);
  return (
    <QueryView query={entitlement}>
      {(isEntitled) =>
        isEntitled ? (
          <Stack screenOptions={SCREEN_OPTIONS} />
        ) : (
          <SubscriptionScreen onChange={entitlement.refetch} />
        )
      }
    </QueryView>
  );
}

export default function DealerLayout(): ReactNode {
  const services = useActiveUserServices();
  const account = useRegisteredAccount();
  if (!services || services.userId !== account?.user.id) return null;
  return (
    <UserServicesContext value={services}>
      <ApprovedAccountContext value={account}>
        <DealerStack />
      </ApprovedAccountContext>
    </UserServicesContext>
  );
}
