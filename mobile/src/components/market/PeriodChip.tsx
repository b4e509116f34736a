import type { DateRange } from '@laneworth/core/auctions';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { marketText } from '../../i18n/market';
import { PERIOD_PRESETS, type SalePeriod } from '../../lib/market/periods';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { RangeCalendar } from './RangeCalendar';

interface PeriodChipProps {
  period: SalePeriod;
  onSelect: (period: SalePeriod) => void;
}

function PeriodForm({ period, onSelect }: PeriodChipProps): ReactNode {
  const [range, setRange] = useState<DateRange>(typeof period === 'string' ? {} : period);
  const customRange = range.from ? { from: range.from, to: range.to ?? range.from } : null;

  function changeRange({ from, to }: DateRange): void {
    if (from && to) onSelect({ from, to });
    else setRange({ from });
  }

  return (
    <>
      <View style={styles.presets}>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            text={marketText.periods[preset]}
            isSelected={preset === period && !customRange}
            onPress={() => onSelect(preset)}
          />
        ))}
      </View>
      <RangeCalendar range={range} onChange={changeRange} />
      <Button
        label={customRange ? marketText.formatShowRange(customRange) : marketText.pickDates}
        variant={customRange ? 'primary' : 'secondary'}
        isDisabled={!customRange}
        onPress={() => customRange && onSelect(customRange)}
      />
    </>
  );
}

export function PeriodChip({ period, onSelect }: PeriodChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const text =
    typeof period === 'string' ? marketText.periods[period] : marketText.formatDateRange(period);

  function selectPeriod(selectedPeriod: SalePeriod): void {
    setIsOpen(false);
    onSelect(selectedPeriod);
  }

  return (
    <>
      <Chip
        isMenu
        text={text}
        label={`${marketText.dates}, ${text}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={marketText.dates} onClose={() => setIsOpen(false)}>
          <PeriodForm period={period} onSelect={selectPeriod} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
