import { calculateMatrix } from '@laneworth/core/valuation';
import { formatModelName, formatStyleName } from '@laneworth/core/vehicles';
import { memo, type ReactNode } from 'react';
import { useFigureCaveats } from '../../hooks/use-figure-caveats';
import { useGuideEntry } from '../../hooks/use-guide';
import { usePreference } from '../../hooks/use-preferences';
import { useIsNarrow } from '../../hooks/use-theme';
import { qListText } from '../../i18n/q-list';
import { formatAmount } from '../../lib/amounts';
import type { Lookup } from '../../lib/history';
import { pushRoute } from '../../lib/navigation';
import { createValuesHref } from '../../lib/routes';
import { ListRow } from '../ui/ListRow';
import { Amount } from '../vehicle/Amount';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';

/** A past lookup with today's value at its inputs. */
export const LookupRow = memo(function LookupRow({ lookup }: { lookup: Lookup }): ReactNode {
  const { data: entry } = useGuideEntry(lookup.styleId);
  const [figureKey] = usePreference('figureKey');
  const listCaveats = useFigureCaveats();
  const isNarrow = useIsNarrow();
  if (!entry) return null;

  const { style } = entry;
  const { mileage, vin } = lookup;
  const { total } = calculateMatrix(entry, lookup, figureKey);
  const details = [formatStyleName(style), qListText.formatInputs(lookup)];
  details.push(...listCaveats(entry, mileage));
  if (vin) details.push(vin);

  return (
    <ListRow
      testID="lookup-row"
      title={formatModelName(style)}
      details={details}
      leading={
        !isNarrow && <VehicleSilhouette bodyStyle={style.bodyStyle} vehicleClass={style.class} />
      }
      trailing={<Amount amount={total} />}
      trailingLabel={formatAmount(total)}
      onPress={() => pushRoute(createValuesHref({ styleId: style.id, vin, inputs: lookup }))}
    />
  );
});
