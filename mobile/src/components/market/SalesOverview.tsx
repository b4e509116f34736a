import { type SaleSummaryInput, summarizeSales } from '@laneworth/core/auctions';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { marketText } from '../../i18n/market';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { VehicleIdentity } from '../vehicle/VehicleIdentity';
import { SalesPlot } from './SalesPlot';
import { SummaryCard } from './SummaryCard';

interface SalesOverviewProps extends SaleSummaryInput {
  /** Offered under the warning that sales are few. */
  widenAction: ReactNode;
}

/** The summary and the plot above one vehicle's sales. */
export function SalesOverview({
  entry,
  mileage,
  prices,
  soldEntries,
  widenAction,
}: SalesOverviewProps): ReactNode {
  const summary = useMemo(
    () => summarizeSales({ entry, mileage, prices, soldEntries }),
    [entry, mileage, prices, soldEntries],
  );
  if (!summary) return null;
  const { saleCount, adjustedMileage } = summary;
  return (
    <View style={layout.tightStack}>
      <VehicleIdentity vehicle={entry.style} />
      {summary.hasFewSales && (
        <>
          <Notice
            tone="caution"
            title={marketText.formatFewSales(saleCount)}
            message={marketText.fewSalesMessage}
          />
          {widenAction}
        </>
      )}
      <SummaryCard
        summary={summary}
        isMileageSet={mileage !== null}
        hasOtherStyles={prices.some(({ styleId }) => styleId !== entry.style.id)}
      />
      <SalesPlot entry={entry} mileage={adjustedMileage} prices={prices} saleCount={saleCount} />
      <SectionHeader title={marketText.auctionSales} caption={marketText.newestFirst} />
    </View>
  );
}
