import {
  HISTORY_PROVIDERS,
  type HistoryProvider,
  type HistoryReport,
  VIN_PLACEHOLDER,
} from '@laneworth/core/history-reports';
import type { Settings } from '../../settings';

export function listHistoryReports(settings: Settings, vin: string): HistoryReport[] {
  const templates: Record<HistoryProvider, string> = {
    carfax: settings.CARFAX_URL_TEMPLATE,
    autocheck: settings.AUTOCHECK_URL_TEMPLATE,
  };
  return HISTORY_PROVIDERS.map((provider) => ({
    provider,
    url: templates[provider].replaceAll(VIN_PLACEHOLDER, vin),
  }));
}
