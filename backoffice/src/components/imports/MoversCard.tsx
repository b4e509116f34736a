import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatDollars, formatSignedPercent } from '@laneworth/core/format';
import type { Mover } from '@laneworth/core/imports';
import { formatFigureKey } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Table } from '../ui/Table';

export function MoversCard({ movers }: { movers: readonly Mover[] }): ReactNode {
  if (movers.length === 0) return null;
  return (
    <Card title="Biggest movers" caption="Each style’s largest move in the file">
      <Table label="Biggest movers" textColumns={['Style']} numberColumns={['Was', 'Now', 'Move']}>
        {movers.map(({ styleId, name, figure, date, oldAmount, newAmount, percent }) => (
          <tr key={styleId}>
            <td className="main-cell">
              {name}
              <p className="caption">
                {formatFigureKey(figure)} · {formatCalendarDate(date)}
              </p>
            </td>
            <td className="number muted">{formatDollars(oldAmount)}</td>
            <td className="number">
              <strong>{formatDollars(newAmount)}</strong>
            </td>
            <td className="number">
              <Badge tone={percent > 0 ? 'good' : 'bad'}>{formatSignedPercent(percent)}</Badge>
            </td>
          </tr>
        ))}
      </Table>
    </Card>
  );
}
