import type { HistoryReport } from '@laneworth/core/history-reports';
import type { DecodedVin } from '@laneworth/core/vin';

/** Each method rejects with an `ApiError` for the API's own refusal, else a `ConnectionError`. */
export interface VinApi {
  decodeVin: (vin: string) => Promise<DecodedVin>;
  fetchHistoryReports: (vin: string) => Promise<HistoryReport[]>;
}
