import type { DateRange } from '@laneworth/core/auctions';
import { type CalendarDate, formatCalendarDate } from '@laneworth/core/calendar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useToday } from '../../hooks/use-foreground';
import { createStylesHook } from '../../hooks/use-theme';
import { marketText } from '../../i18n/market';
import { getMonthStart, listMonthWeeks, selectRangeDate } from '../../lib/market/range-calendar';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RangeCalendarProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** A month on which two taps select a range of past dates. The system's pickers select one date. */
export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { from, to } = range;
  const [month, setMonth] = useState(getMonthStart(to ?? today));
  const nextMonth = getMonthStart(month, 1);

  function renderDay(date: CalendarDate | null, index: number): ReactElement {
    if (date === null) return <View key={index} style={styles.day} />;
    const isEndpoint = date === from || date === to;
    const isInRange = from !== undefined && to !== undefined && from < date && date < to;
    return (
      <Touchable
        key={index}
        role="checkbox"
        label={formatCalendarDate(date)}
        aria-checked={isEndpoint || isInRange}
        disabled={date > today}
        onPress={() => onChange(selectRangeDate(range, date))}
        style={[styles.day, isInRange && styles.inRange, isEndpoint && styles.endpoint]}
      >
        <Text
          variant={isEndpoint ? 'strong' : 'body'}
          tone={isEndpoint ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {formatCalendarDate(date, 'd')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={layout.row}>
        <IconButton
          icon="chevron-back"
          label={marketText.previousMonth}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <Text variant="strong" isCentered aria-live="polite" style={layout.fill}>
          {formatCalendarDate(month, 'MMMM yyyy')}
        </Text>
        <View style={styles.monthButton}>
          {nextMonth <= today && (
            <IconButton
              icon="chevron-forward"
              label={marketText.nextMonth}
              onPress={() => setMonth(nextMonth)}
            />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {marketText.weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="badge"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={layout.fill}
          >
            {weekday}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  monthButton: { width: MIN_TARGET_SIZE },
  week: { flexDirection: 'row' },
  day: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  inRange: { backgroundColor: palette.accentTint },
  endpoint: { backgroundColor: palette.accentFill, borderRadius: RADIUS.control },
}));
