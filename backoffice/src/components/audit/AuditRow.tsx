import type { AuditEvent } from '@laneworth/core/admin';
import { IMPORT_KIND_LABELS } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { formatInstant } from '../../lib/format';
import { Badge } from '../ui/Badge';

const SUBJECT_LABELS: Record<string, string> = {
  ...IMPORT_KIND_LABELS,
  administrator: 'Administrator',
  guide: 'Guide',
  registration: 'Registration',
};

export function AuditRow({ event }: { event: AuditEvent }): ReactNode {
  const [subject = ''] = event.action.split('.');
  return (
    <li className="audit-row">
      <div>
        <strong>{event.actor}</strong>
        <p className="caption">{formatInstant(event.createdAt)}</p>
      </div>
      <p>{event.summary}</p>
      <Badge>{SUBJECT_LABELS[subject] ?? subject}</Badge>
    </li>
  );
}
