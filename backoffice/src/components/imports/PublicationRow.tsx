import type { Publication } from '@laneworth/core/imports';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatInstant } from '../../lib/format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';

interface PublicationRowProps {
  publication: Publication;
  onRollBack: () => void;
}

export function PublicationRow({ publication, onRollBack }: PublicationRowProps): ReactNode {
  const { summary, fileName, publishedAt, publishedBy, rolledBackAt, rolledBackBy } = publication;
  return (
    <li className="row spread">
      <div className="fill">
        <strong className={rolledBackAt ? 'muted' : undefined}>{summary}</strong>
        <p className="caption">
          {fileName} · {formatInstant(publishedAt)} · {publishedBy}
        </p>
        {rolledBackAt && (
          <p className="caption">
            Rolled back {formatInstant(rolledBackAt)} · {rolledBackBy}
          </p>
        )}
      </div>
      {rolledBackAt && <Badge>Rolled back</Badge>}
      {publication.canRollBack && (
        <Button icon={Undo2} onClick={onRollBack}>
          Roll back
        </Button>
      )}
    </li>
  );
}
