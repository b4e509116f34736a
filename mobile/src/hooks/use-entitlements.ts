import type { Profile } from '@laneworth/core/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppServices } from './use-services';

/** Whether the user's subscription is active. Always true without a `billing` adapter. */
export function useIsEntitled(profile: Profile): UseQueryResult<boolean> {
  const { billing } = useAppServices().adapters;
  return useQuery({
    queryKey: ['entitlements', profile.id],
    queryFn: () => billing?.getEntitlements(profile).isActive() ?? true,
    initialData: billing ? undefined : true,
  });
}
