import type { GuideEntry } from '@laneworth/core/valuation';
import type { DecodedVin } from '@laneworth/core/vin';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { createVinResultHref } from '../lib/vin/routes';
import { listModelNames } from '../lib/vin/style-differences';
import { createHttpVinApi } from '../services/api/vin-api';
import { useGuideQuery } from './use-guide';
import { useAppServices } from './use-services';

export function useVinMatches(vin: string): UseQueryResult<GuideEntry[]> {
  return useGuideQuery(['vinMatches', vin], (guide) => guide.findEntriesByVin(vin));
}

/** Names such as "2015 Ford F-150". Empty while loading, and when no pattern matches. */
export function useVinModelNames(vin: string): string[] {
  const { data: entries = [] } = useVinMatches(vin);
  return listModelNames(entries.map(({ style }) => style));
}

export function useDecodedVin(vin: string): UseQueryResult<DecodedVin> {
  const { http } = useAppServices();
  return useQuery({
    queryKey: ['decodedVin', vin],
    queryFn: () => createHttpVinApi(http).decodeVin(vin),
  });
}

/** Matches before it navigates, so that one style opens with no screen in between. */
export function useVinOpener(navigation: 'push' | 'replace'): (vin: string) => void {
  const { guide } = useAppServices();
  const { mutate } = useMutation({ mutationFn: (vin: string) => guide.findEntriesByVin(vin) });
  return (vin) => {
    Keyboard.dismiss();
    // This callback runs only for the latest call, and only while the caller is mounted. After a
    // failure, the VIN screen repeats the query and shows its error.
    mutate(vin, {
      onSettled: (entries = []) => router[navigation](createVinResultHref(vin, entries)),
    });
  };
}
