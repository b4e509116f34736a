import type { GuideEntry } from '@laneworth/core/valuation';
import type { Href } from 'expo-router';
import { createHref, createValuesHref, type ValuesTarget } from '../routes';

export const SCANNER_HREF = '/scan';

/** Vehicle Values if `entries` is one style, else the screen that resolves the VIN. */
export function createVinResultHref(vin: string, entries: readonly GuideEntry[]): Href {
  const [entry] = entries;
  return entry && entries.length === 1
    ? createValuesHref({ styleId: entry.style.id, vin })
    : createHref('/vin', { vin });
}

export function createHistoryReportHref({ styleId, vin }: ValuesTarget): Href {
  return createHref('/history-report', { style: styleId, vin });
}
