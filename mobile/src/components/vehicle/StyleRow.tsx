import type { GuideEntry } from '@laneworth/core/valuation';
import { formatPowertrain, formatSeriesAndBody } from '@laneworth/core/vehicles';
import { memo, type ReactNode } from 'react';
import { useEntryOpener } from '../../hooks/use-guide-navigation';
import { formatAmount } from '../../lib/amounts';
import { getWholesaleAverage } from '../../lib/lookup/style-list';
import { ListRow } from '../ui/ListRow';
import { Amount } from './Amount';

/** A style with its base wholesale Average. It opens Vehicle Values. */
export const StyleRow = memo(function StyleRow({
  entry,
  vin,
}: {
  entry: GuideEntry;
  vin?: string | null;
}): ReactNode {
  const openEntry = useEntryOpener();
  const { style } = entry;
  const amount = getWholesaleAverage(entry);
  return (
    <ListRow
      testID="style-row"
      title={formatSeriesAndBody(style)}
      details={[formatPowertrain(style)]}
      trailing={<Amount amount={amount} />}
      trailingLabel={formatAmount(amount)}
      onPress={() => openEntry(entry, { vin })}
    />
  );
});
