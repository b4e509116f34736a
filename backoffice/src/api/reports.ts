import {
  type AuditPage,
  auditPageSchema,
  type Overview,
  overviewSchema,
  type PageQuery,
} from '@laneworth/core/admin';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestJson } from './http-client';

/** A page that stays open starts to warn once the value file is late. */
const OVERVIEW_REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => requestJson(overviewSchema, { url: '/overview' }),
    refetchInterval: OVERVIEW_REFRESH_INTERVAL_MS,
  });
}

export function useAuditEvents(params: Partial<PageQuery> = {}): UseQueryResult<AuditPage> {
  return useQuery({
    queryKey: ['audit-events', params],
    queryFn: ({ signal }) => requestJson(auditPageSchema, { url: '/audit-events', params, signal }),
    placeholderData: keepPreviousData,
  });
}
