import { historyReportListSchema } from '@laneworth/core/history-reports';
import { decodedVinSchema } from '@laneworth/core/vin';
import type { VinApi } from '../../ports/vin-api';
import type { HttpClient } from './http-client';

export function createHttpVinApi(http: HttpClient): VinApi {
  return {
    decodeVin: (vin) => http.requestJson(decodedVinSchema, { url: '/vin/decode', params: { vin } }),
    async fetchHistoryReports(vin) {
      const request = { url: '/history-reports', params: { vin } };
      return (await http.requestJson(historyReportListSchema, request)).reports;
    },
  };
}
