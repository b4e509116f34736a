import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatCount, formatInteger } from '@laneworth/core/format';
import { IMPORT_KIND_LABELS, type ImportPreview } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Stat } from '../ui/Stat';

function describeContent({ kind, values }: ImportPreview): string {
  if (!values) return IMPORT_KIND_LABELS[kind];
  const lastDate = formatCalendarDate(values.lastDate);
  if (values.dayCount === 1) return `Values for ${lastDate}`;
  const firstDate = formatCalendarDate(values.firstDate);
  return `Values for ${formatCount(values.dayCount, 'day')}, ${firstDate} to ${lastDate}`;
}

interface PreviewCardProps {
  preview: ImportPreview;
  children: ReactNode;
}

export function PreviewCard({ preview, children }: PreviewCardProps): ReactNode {
  const { kind, hasChanges, ignoredColumns } = preview;
  const correctedDayCount = preview.values?.correctedDayCount ?? 0;
  return (
    <Card
      title={`Preview of ${preview.fileName}`}
      caption={describeContent(preview)}
      action={hasChanges && <Badge tone="accent">Not published yet</Badge>}
    >
      <div className="preview-stats">
        <Stat label="Rows" value={formatInteger(preview.rowCount)} />
        <Stat label="Added" value={formatInteger(preview.addedCount)} />
        <Stat label="Changed" value={formatInteger(preview.changedCount)} />
        <Stat
          label={kind === 'styles' ? 'Retired' : 'Removed'}
          value={formatInteger(preview.removedCount)}
        />
        <Stat label="Unchanged" value={formatInteger(preview.unchangedCount)} />
      </div>
      {!hasChanges && (
        <Notice
          tone="good"
          title="This file changes nothing"
          message="Dealers already have everything in it."
        />
      )}
      {hasChanges && correctedDayCount > 0 && (
        <Notice
          tone="accent"
          title={`This corrects ${formatCount(correctedDayCount, 'published day')}`}
          message="Styles that are not in the file keep their values."
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="accent"
          title={`${formatCount(ignoredColumns.length, 'column')} ignored`}
          message={ignoredColumns.join(', ')}
        />
      )}
      {children}
    </Card>
  );
}
