import { formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { COVERAGE_SERIES, listAxisTicks, type YearCoverage } from '../../lib/coverage';

const YEAR_LABEL_INTERVAL = 5;

interface CoverageChartProps {
  years: readonly YearCoverage[];
  activeYear: number | null;
  onActivate: (year: number | null) => void;
}

export function CoverageChart({ years, activeYear, onActivate }: CoverageChartProps): ReactNode {
  const ticks = listAxisTicks(Math.max(...years.map((entry) => entry.styleCount)));
  const toHeight = (count: number): string => `${(count / Math.max(...ticks)) * 100}%`;
  const labelInterval = years.length > 2 * YEAR_LABEL_INTERVAL ? YEAR_LABEL_INTERVAL : 1;

  return (
    <div
      role="img"
      aria-label="Styles by model year and class"
      className="chart"
      onMouseLeave={() => onActivate(null)}
    >
      {ticks.map((tick) => (
        <div key={tick} className="chart-gridline" style={{ bottom: toHeight(tick) }}>
          <span>{formatInteger(tick)}</span>
        </div>
      ))}
      {years.map(({ year, counts }) => (
        <div
          key={year}
          className="chart-column"
          data-dimmed={activeYear !== null && year !== activeYear}
          onMouseEnter={() => onActivate(year)}
        >
          {COVERAGE_SERIES.map((series) => (
            <div
              key={series}
              className={`series-${series}`}
              style={{ height: toHeight(counts[series]) }}
            />
          ))}
          {year % labelInterval === 0 && (
            <span className="chart-year" data-minor={year % (2 * labelInterval) !== 0}>
              {year}
            </span>
          )}
        </div>
      ))}
    </div>
  );
}
