import { type Overview, VALUE_FILE_DUE_HOUR, type ValueFileStatus } from '@laneworth/core/admin';
import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatCount, formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { useRegistrations } from '../../api/registrations';
import { formatShare } from '../../lib/format';
import { Badge } from '../ui/Badge';
import { Stat } from '../ui/Stat';

const NO_VALUE = '–';

const STATUS_BADGES: Record<ValueFileStatus, ReactNode> = {
  none: <Badge>Nothing published</Badge>,
  current: <Badge tone="good">Up to date</Badge>,
  due: <Badge tone="accent">Next file due by {VALUE_FILE_DUE_HOUR}:00</Badge>,
  late: <Badge tone="caution">Late</Badge>,
};

export function GuideStats({ overview }: { overview: Overview }): ReactNode {
  const { valueDate, valueFileStatus, styleCount, valuedStyleCount } = overview;
  const counts = useRegistrations({ status: 'pending' }).data?.statusCounts;
  return (
    <div className="overview-stats">
      <Stat label="Published values" value={valueDate ? formatCalendarDate(valueDate) : NO_VALUE}>
        {STATUS_BADGES[valueFileStatus]}
      </Stat>
      <Stat label="Styles with values" value={formatInteger(valuedStyleCount)}>
        {styleCount === 0
          ? 'The catalog is empty'
          : `${formatShare(valuedStyleCount, styleCount)} of ${formatCount(styleCount, 'style')}`}
      </Stat>
      <Stat label="Registrations waiting" value={counts ? formatInteger(counts.pending) : NO_VALUE}>
        {counts && `${formatInteger(counts.rejected)} rejected`}
      </Stat>
      <Stat label="Approved dealers" value={counts ? formatInteger(counts.approved) : NO_VALUE}>
        {counts && `${formatInteger(counts.suspended)} suspended`}
      </Stat>
    </div>
  );
}
