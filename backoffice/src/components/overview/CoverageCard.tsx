import { formatCount, formatInteger } from '@laneworth/core/format';
import type { GuideSummary } from '@laneworth/core/imports';
import { ChartColumnStacked, Table2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { COVERAGE_SERIES, listYearCoverage, SERIES_LABELS, sumCoverage } from '../../lib/coverage';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CoverageChart } from './CoverageChart';
import { CoverageTable } from './CoverageTable';

/** `coverage` must not be empty. The legend counts the year under the pointer, or all years. */
export function CoverageCard({ coverage }: Pick<GuideSummary, 'coverage'>): ReactNode {
  const [isTable, setIsTable] = useState(false);
  const [activeYear, setActiveYear] = useState<number | null>(null);
  const years = listYearCoverage(coverage);
  const totals = years.find(({ year }) => year === activeYear) ?? sumCoverage(coverage);

  return (
    <Card
      title="Coverage by year and class"
      caption={`${activeYear ?? 'All years'}: ${formatCount(totals.styleCount, 'style')}`}
      action={
        <Button
          variant="plain"
          icon={isTable ? ChartColumnStacked : Table2}
          onClick={() => setIsTable(!isTable)}
        >
          {isTable ? 'Show chart' : 'Show table'}
        </Button>
      }
    >
      {isTable ? (
        <CoverageTable years={years} />
      ) : (
        <CoverageChart years={years} activeYear={activeYear} onActivate={setActiveYear} />
      )}
      <ul className="legend">
        {COVERAGE_SERIES.map((series) => (
          <li key={series}>
            <span className={`legend-swatch series-${series}`} />
            {SERIES_LABELS[series]} <strong>{formatInteger(totals.counts[series])}</strong>
          </li>
        ))}
      </ul>
    </Card>
  );
}
