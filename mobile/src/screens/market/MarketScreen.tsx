import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { FigureCaption } from '../../components/lookup/FigureCaption';
import { OnlineGate } from '../../components/market/OnlineGate';
import { PeriodChip } from '../../components/market/PeriodChip';
import { PickerChip } from '../../components/market/PickerChip';
import { SaleList } from '../../components/market/SaleList';
import { GuideGate } from '../../components/sync/GuideGate';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/ui/Chip';
import { layout } from '../../components/ui/layout';
import { MessageView } from '../../components/ui/MessageView';
import { TabPage } from '../../components/ui/Page';
import { useToday } from '../../hooks/use-foreground';
import { useNameplates } from '../../hooks/use-guide';
import { useAuctions, useSales } from '../../hooks/use-market';
import { commonText } from '../../i18n/common';
import { marketText } from '../../i18n/market';
import { listNames } from '../../lib/lookup/path';
import { getDateRange, type SalePeriod } from '../../lib/market/periods';

/** The value of a picker that filters nothing. */
const UNFILTERED = '';

export function MarketScreen(): ReactNode {
  const [period, setPeriod] = useState<SalePeriod>('all');
  const [auctionId, setAuctionId] = useState(UNFILTERED);
  const [make, setMake] = useState(UNFILTERED);
  const isFiltered = period !== 'all' || auctionId !== UNFILTERED || make !== UNFILTERED;

  const salesQuery = useSales({
    ...getDateRange(period, useToday()),
    auctionId: auctionId || undefined,
    make: make || undefined,
  });
  const auctionsQuery = useAuctions();
  const { data: auctions = [] } = auctionsQuery;
  const { data: nameplates } = useNameplates();
  const makes = useMemo(() => listNames(nameplates ?? [], 'make'), [nameplates]);

  function clearFilters(): void {
    setPeriod('all');
    setAuctionId(UNFILTERED);
    setMake(UNFILTERED);
  }

  const auctionChoices = [
    { value: UNFILTERED, label: marketText.allAuctions },
    ...auctions.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const makeChoices = [
    { value: UNFILTERED, label: marketText.allMakes },
    ...makes.map((name) => ({ value: name, label: name })),
  ];
  const emptyState = isFiltered ? (
    <MessageView
      icon="search"
      title={marketText.noSalesTitle}
      message={marketText.noMatchesMessage}
    >
      <Button variant="secondary" label={commonText.showAll} onPress={clearFilters} />
    </MessageView>
  ) : (
    <MessageView
      icon="stats-chart-outline"
      title={marketText.noSalesTitle}
      message={marketText.noSalesMessage}
    >
      <Button
        variant="secondary"
        label={commonText.retry}
        onPress={() => Promise.all([salesQuery.refetch(), auctionsQuery.refetch()])}
      />
    </MessageView>
  );

  return (
    <TabPage
      title={marketText.title}
      caption={
        auctions.length > 0 ? marketText.formatCaption(auctions.length) : marketText.auctionSales
      }
      accessory={
        isFiltered && (
          <Button
            variant="plain"
            size="small"
            label={marketText.clearFilters}
            onPress={clearFilters}
          />
        )
      }
    >
      <GuideGate>
        <OnlineGate message={marketText.offlineMessage}>
          <ChipRow label={marketText.filters}>
            <PeriodChip period={period} onSelect={setPeriod} />
            <PickerChip
              title={marketText.make}
              choices={makeChoices}
              value={make}
              onSelect={setMake}
            />
            <PickerChip
              title={marketText.auction}
              choices={auctionChoices}
              value={auctionId}
              onSelect={setAuctionId}
            />
          </ChipRow>
          {Boolean(salesQuery.data?.length) && (
            <View style={layout.gutter}>
              <FigureCaption text={marketText.newestFirst} />
            </View>
          )}
          <SaleList salesQuery={salesQuery} relatedQuery={auctionsQuery} emptyState={emptyState} />
        </OnlineGate>
      </GuideGate>
    </TabPage>
  );
}
