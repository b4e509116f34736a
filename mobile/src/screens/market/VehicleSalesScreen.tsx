import type { SaleScope } from '@laneworth/core/auctions';
import type { GuideEntry } from '@laneworth/core/valuation';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnlineGate } from '../../components/market/OnlineGate';
import { PeriodChip } from '../../components/market/PeriodChip';
import { PickerChip } from '../../components/market/PickerChip';
import { SaleList } from '../../components/market/SaleList';
import { SalesOverview } from '../../components/market/SalesOverview';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/ui/Chip';
import { MessageView } from '../../components/ui/MessageView';
import { PushedPage } from '../../components/ui/Page';
import { EntryGate } from '../../components/vehicle/EntryGate';
import { VehicleIdentity } from '../../components/vehicle/VehicleIdentity';
import { SPACE } from '../../constants/theme';
import { useToday } from '../../hooks/use-foreground';
import { useModelEntries } from '../../hooks/use-guide';
import { useSalePrices, useSales } from '../../hooks/use-market';
import { marketText } from '../../i18n/market';
import type { Choice } from '../../lib/choices';
import { getDateRange, type SalePeriod } from '../../lib/market/periods';
import { parseVehicleSalesParams } from '../../lib/market/routes';

const SCOPE_CHOICES: readonly Choice<SaleScope>[] = [
  { value: 'style', label: marketText.scopes.style },
  { value: 'model', label: marketText.scopes.model },
];

function VehicleSales({
  entry,
  mileage,
}: {
  entry: GuideEntry;
  mileage: number | null;
}): ReactNode {
  const { style } = entry;
  const [scope, setScope] = useState<SaleScope>('style');
  const [period, setPeriod] = useState<SalePeriod>('days90');
  const filter = { styleId: style.id, scope, ...getDateRange(period, useToday()) };
  const salesQuery = useSales(filter);
  const pricesQuery = useSalePrices(filter);
  const { data: modelEntries = [] } = useModelEntries(style.year, style.make, style.model);
  const hasOtherStyles = modelEntries.some((other) => other.style.id !== style.id);

  const widenScopeButton = scope === 'style' && hasOtherStyles && (
    <Button label={marketText.widenScope} onPress={() => setScope('model')} />
  );
  const widenPeriodButton = period !== 'all' && (
    <Button variant="secondary" label={marketText.widenPeriod} onPress={() => setPeriod('all')} />
  );

  return (
    <OnlineGate message={marketText.offlineMessage}>
      <View style={styles.filters}>
        <ChipRow label={marketText.filters}>
          <PeriodChip period={period} onSelect={setPeriod} />
          {hasOtherStyles && (
            <PickerChip
              title={marketText.styles}
              choices={SCOPE_CHOICES}
              value={scope}
              onSelect={setScope}
            />
          )}
        </ChipRow>
      </View>
      <SaleList
        salesQuery={salesQuery}
        relatedQuery={pricesQuery}
        header={
          pricesQuery.data && (
            <SalesOverview
              entry={entry}
              mileage={mileage}
              widenAction={widenScopeButton || widenPeriodButton}
              {...pricesQuery.data}
            />
          )
        }
        emptyState={
          <>
            <VehicleIdentity vehicle={style} />
            <MessageView
              icon="stats-chart-outline"
              title={marketText.noSalesTitle}
              message={marketText.noVehicleSalesMessages[scope]}
            >
              {widenScopeButton}
              {widenPeriodButton}
            </MessageView>
          </>
        }
      />
    </OnlineGate>
  );
}

export function VehicleSalesScreen(): ReactNode {
  const { styleId, mileage } = parseVehicleSalesParams(useLocalSearchParams());
  return (
    <EntryGate styleId={styleId} title={marketText.title}>
      {(entry) => (
        <PushedPage title={marketText.title}>
          <VehicleSales entry={entry} mileage={mileage} />
        </PushedPage>
      )}
    </EntryGate>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.xs },
});
