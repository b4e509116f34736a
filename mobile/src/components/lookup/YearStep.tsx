import type { ReactNode } from 'react';
import { useGuideStatus } from '../../hooks/use-sync';
import { useIsNarrow } from '../../hooks/use-theme';
import { lookupText } from '../../i18n/lookup';
import type { GridSection } from '../../lib/lookup/grid';
import { filterYears, groupByDecade } from '../../lib/lookup/years';
import { GridStep } from './GridStep';

interface YearStepProps {
  /** Newest first. */
  years: readonly number[];
  onSelect: (year: number) => void;
}

export function YearStep({ years, onSelect }: YearStepProps): ReactNode {
  const provisionalYears = useGuideStatus()?.provisionalYears ?? [];
  const columnCount = useIsNarrow() ? 4 : 5;

  function listSections(query: string): GridSection<number>[] {
    return groupByDecade(filterYears(years, query)).map((decade) => {
      const provisional = provisionalYears.filter((year) => decade.years.includes(year));
      return {
        title: lookupText.formatDecade(decade.firstYear),
        caption:
          provisional.length > 0 ? lookupText.formatProvisionalYears(provisional) : undefined,
        values: decade.years,
      };
    });
  }

  return (
    <GridStep
      step="year"
      columnCount={columnCount}
      listSections={listSections}
      onSelect={onSelect}
    />
  );
}
