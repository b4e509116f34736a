import type { SaleSummary } from '@laneworth/core/auctions';
import {
  formatDollars,
  formatInteger,
  formatSignedDollars,
  formatSignedPercent,
} from '@laneworth/core/format';
import { MILEAGE_NOT_ADJUSTED } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '../../constants/theme';
import { marketText } from '../../i18n/market';
import { formatAmount } from '../../lib/amounts';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { LedgerRow } from '../ui/LedgerRow';
import { StatRow } from '../ui/StatRow';
import { getAmountTone, Text } from '../ui/Text';
import { SampleBadge } from '../vehicle/ValueBadges';

interface SummaryCardProps {
  summary: SaleSummary;
  isMileageSet: boolean;
  hasOtherStyles: boolean;
}

function describeAdjustment(adjustedMileage: number | null, isMileageSet: boolean): string {
  if (adjustedMileage === null) return MILEAGE_NOT_ADJUSTED;
  return isMileageSet
    ? marketText.formatAdjustment(adjustedMileage)
    : marketText.formatExpectedAdjustment(adjustedMileage);
}

function GuideDifference({ median, guideValue }: SaleSummary): ReactNode {
  if (!guideValue) return null;
  const difference = median - guideValue;
  const percent = formatSignedPercent((100 * difference) / guideValue);
  return (
    <LedgerRow
      label={marketText.difference}
      value={`${formatSignedDollars(difference)} (${percent})`}
      valueTone={getAmountTone(difference)}
    />
  );
}

export function SummaryCard({
  summary,
  isMileageSet,
  hasOtherStyles,
}: SummaryCardProps): ReactNode {
  return (
    <Card isLedger testID="sale-summary">
      <View style={styles.median}>
        <View style={[layout.wrappingRow, styles.heading]}>
          <Text variant="label" tone="muted">
            {marketText.median}
          </Text>
          <SampleBadge />
        </View>
        <Text variant="display" testID="median-price">
          {formatDollars(summary.median)}
        </Text>
        <Text variant="caption" tone="muted">
          {describeAdjustment(summary.adjustedMileage, isMileageSet)}
          {hasOtherStyles && summary.guideValue !== null && `. ${marketText.styleAdjustment}`}
        </Text>
      </View>
      <StatRow
        stats={[
          { label: marketText.sales, value: formatInteger(summary.saleCount) },
          { label: marketText.low, value: formatDollars(summary.low) },
          { label: marketText.high, value: formatDollars(summary.high) },
        ]}
      />
      <LedgerRow
        isFirst
        label={marketText.guideValue}
        detail={marketText.guideValueDetail}
        value={formatAmount(summary.guideValue)}
      />
      <GuideDifference {...summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  median: { paddingVertical: ROW_GAP },
  heading: { justifyContent: 'space-between' },
});
