import { formatMiles } from '@laneworth/core/format';
import { getRegionName } from '@laneworth/core/regions';
import { calculateMatrix, MILEAGE_NOT_ADJUSTED, MILEAGE_NOT_SET } from '@laneworth/core/valuation';
import { formatModelName, formatStyleName } from '@laneworth/core/vehicles';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useGuideEntry } from '../../hooks/use-guide';
import { usePreference } from '../../hooks/use-preferences';
import { formatAmount } from '../../lib/amounts';
import type { Lookup } from '../../lib/history';
import { createValuesHref } from '../../lib/routes';
import { ListRow } from '../ui/ListRow';
import { Amount } from '../vehicle/Amount';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';

/** A past lookup with today's value at its inputs. */
export const LookupRow = memo(function LookupRow({ lookup }: { lookup: Lookup }): ReactNode {
  const { data: entry } = useGuideEntry(lookup.styleId);
  const [figureKey] = usePreference('figureKey');
  if (!entry) return null;

  const { style } = entry;
  const { mileage, state, vin } = lookup;
  const { total } = calculateMatrix(entry, lookup, figureKey);
  const details = [
    formatStyleName(style),
    `${mileage === null ? MILEAGE_NOT_SET : formatMiles(mileage)} · ${getRegionName(state)}`,
  ];
  if (mileage !== null && !entry.mileageRule) details.push(MILEAGE_NOT_ADJUSTED);
  if (vin) details.push(vin);

  return (
    <ListRow
      testID="lookup-row"
      title={formatModelName(style)}
      details={details}
      leading={<VehicleSilhouette bodyStyle={style.bodyStyle} vehicleClass={style.class} />}
      trailing={<Amount amount={total} />}
      trailingLabel={formatAmount(total)}
      onPress={() => router.push(createValuesHref({ styleId: style.id, vin, inputs: lookup }))}
    />
  );
});
