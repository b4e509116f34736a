import type { ImportKind } from '@laneworth/core/imports';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { getExportUrl, useFileFormat } from '../../api/imports';
import { KIND_DESCRIPTIONS } from '../../lib/import-kinds';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';

const KINDS_WITHOUT_STYLE_REFERENCE: readonly ImportKind[] = ['styles', 'state-adjustments'];

export function FormatCard({ kind }: { kind: ImportKind }): ReactNode {
  const query = useFileFormat(kind);
  return (
    <Card title="What the file holds">
      <p className="muted">{KIND_DESCRIPTIONS[kind]}</p>
      <QueryView query={query}>
        {({ columnNames }) => (
          <ul className="column-names" aria-label="Columns">
            {columnNames.map((name) => (
              <li key={name}>
                <code>{name}</code>
              </li>
            ))}
          </ul>
        )}
      </QueryView>
      <div className="row">
        <a href={getExportUrl(kind)} download className="button button-secondary">
          <Download size={18} />
          Download current file
        </a>
        {!KINDS_WITHOUT_STYLE_REFERENCE.includes(kind) && (
          <a href={getExportUrl('styles')} download className="button button-secondary">
            <Download size={18} />
            Download style ids
          </a>
        )}
      </div>
      <p className="caption">
        The download is a template: edit it and upload it again. Rows that you leave out stay as
        they are.
      </p>
    </Card>
  );
}
