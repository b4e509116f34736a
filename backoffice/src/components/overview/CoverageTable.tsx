import { formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { COVERAGE_SERIES, SERIES_LABELS, type YearCoverage } from '../../lib/coverage';
import { Table } from '../ui/Table';

export function CoverageTable({ years }: { years: readonly YearCoverage[] }): ReactNode {
  return (
    <Table
      label="Styles by model year and class"
      textColumns={['Year']}
      numberColumns={COVERAGE_SERIES.map((series) => SERIES_LABELS[series])}
    >
      {years.toReversed().map(({ year, counts }) => (
        <tr key={year}>
          <td>{year}</td>
          {COVERAGE_SERIES.map((series) => (
            <td key={series} className="number">
              {formatInteger(counts[series])}
            </td>
          ))}
        </tr>
      ))}
    </Table>
  );
}
