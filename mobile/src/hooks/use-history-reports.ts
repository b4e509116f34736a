import type { HistoryReport } from '@laneworth/core/history-reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createHttpVinApi } from '../services/api/vin-api';
import { useAppServices } from './use-services';

export function useHistoryReports(vin: string): UseQueryResult<HistoryReport[]> {
  const { http } = useAppServices();
  return useQuery({
    queryKey: ['historyReports', vin],
    queryFn: () => createHttpVinApi(http).fetchHistoryReports(vin),
    gcTime: 0,
  });
}
