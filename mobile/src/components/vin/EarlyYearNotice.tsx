import type { ReactNode } from 'react';
import { vinText } from '../../i18n/vin';
import { hasUncoveredYear } from '../../lib/vin/vin-query';
import { Notice } from '../ui/Notice';

/** Search ignores a year that the guide lacks, so its results need this explanation. */
export function EarlyYearNotice({ query }: { query: string }): ReactNode {
  return (
    hasUncoveredYear(query) && (
      <Notice tone="caution" title={vinText.notCoveredTitle} message={vinText.notCoveredMessage} />
    )
  );
}
