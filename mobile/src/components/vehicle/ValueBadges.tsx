import { type CalendarDate, isStale } from '@laneworth/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/use-foreground';
import { useGuideStatus } from '../../hooks/use-sync';
import { commonText } from '../../i18n/common';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';

/** Belongs wherever a figure is shown. Renders nothing for an operator's real values. */
export function SampleBadge(): ReactNode {
  return (
    useGuideStatus()?.isSample && <Badge icon="flask-outline" label={commonText.sampleValues} />
  );
}

/** The value date, which becomes the stale badge after two days. */
export function ValueDateBadge({ valueDate }: { valueDate: CalendarDate | null }): ReactNode {
  const today = useToday();
  if (valueDate === null) return null;
  return isStale(valueDate, today) ? (
    <Badge tone="caution" icon="time" label={commonText.formatValuesAsOf(valueDate)} />
  ) : (
    <Badge tone="good" icon="checkmark-circle" label={commonText.formatUpdatedOn(valueDate)} />
  );
}

/** The guide's date and sample badges, for a list of many vehicles, followed by `children`. */
export function GuideBadges({ children }: { children?: ReactNode }): ReactNode {
  const valueDate = useGuideStatus()?.valueDate ?? null;
  return (
    <View style={layout.wrappingRow}>
      <ValueDateBadge valueDate={valueDate} />
      <SampleBadge />
      {children}
    </View>
  );
}
