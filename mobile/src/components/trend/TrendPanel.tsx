import { type CalendarDate, formatCalendarDate } from '@laneworth/core/calendar';
import { formatDollars, formatSignedDollars, formatSignedPercent } from '@laneworth/core/format';
import { WHOLESALE_AVERAGE } from '@laneworth/core/valuation';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { trendText } from '../../i18n/trend';
import { buildTrendSegments, summarizeTrend } from '../../lib/trend';
import type { DailyFigures } from '../../services/guide/guide-types';
import { MessageView } from '../ui/MessageView';
import { StatRow } from '../ui/StatRow';
import { getAmountTone, Text } from '../ui/Text';
import { TrendChart } from './TrendChart';

interface TrendPanelProps {
  history: readonly DailyFigures[];
  dayCount: number;
}

/** The summary figures, the crosshair's readout and the chart for one period. */
export function TrendPanel({ history, dayCount }: TrendPanelProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const segments = useMemo(
    () => buildTrendSegments(history, WHOLESALE_AVERAGE, dayCount),
    [history, dayCount],
  );
  const summary = useMemo(() => summarizeTrend(segments.flat()), [segments]);
  if (!summary)
    return (
      <MessageView
        icon="analytics-outline"
        title={trendText.emptyTitle}
        message={trendText.emptyMessage}
      />
    );

  const selectedPoint = segments.flat().find(({ date }) => date === selectedDate) ?? summary.last;
  return (
    <>
      <StatRow
        stats={[
          { label: trendText.high, value: formatDollars(summary.high) },
          { label: trendText.low, value: formatDollars(summary.low) },
          {
            label: `${trendText.change} ${formatSignedPercent(summary.changePercent)}`,
            value: formatSignedDollars(summary.change),
            tone: getAmountTone(summary.change),
          },
        ]}
      />
      <View accessible testID="trend-readout">
        <Text variant="label" tone="muted">
          {trendText.subject}
        </Text>
        <Text variant="display">{formatDollars(selectedPoint.amount)}</Text>
        <Text variant="label" tone="accent">
          {formatCalendarDate(selectedPoint.date, 'EEE, MMM d, yyyy')}
        </Text>
      </View>
      <TrendChart
        segments={segments}
        summary={summary}
        selectedPoint={selectedPoint}
        onSelectPoint={({ date }) => setSelectedDate(date)}
      />
    </>
  );
}
