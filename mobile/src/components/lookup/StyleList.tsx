import type { GuideEntry } from '@laneworth/core/valuation';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { lookupText } from '../../i18n/lookup';
import {
  type Facet,
  type FacetSelection,
  filterEntriesByFacets,
  filterEntriesByText,
  getStyleListKey,
  groupBySeries,
  listFacetChoices,
  sortEntries,
} from '../../lib/lookup/style-list';
import { Chip, ChipRow } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';
import { StepList } from './StepList';

const MIN_STYLES_FOR_CHIPS = 9;

const CHIP_ROWS: readonly { label: string; facets: readonly Facet[] }[] = [
  { label: lookupText.bodyFilter, facets: ['bodyStyle'] },
  { label: lookupText.powertrainFilter, facets: ['drive', 'engine'] },
];

interface StyleListProps {
  /** The styles of one model year. */
  entries: readonly GuideEntry[];
  /** Ignored if it matches no style. */
  initialQuery?: string;
  header: ReactElement;
  renderEntry: (entry: GuideEntry) => ReactElement;
}

/** Styles grouped by series, narrowed by text and by body, drive and engine chips. */
export function StyleList({
  entries,
  initialQuery = '',
  header,
  renderEntry,
}: StyleListProps): ReactNode {
  const sortedEntries = useMemo(() => sortEntries(entries), [entries]);
  const [query, setQuery] = useState(() =>
    filterEntriesByText(entries, initialQuery).length > 0 ? initialQuery : '',
  );
  const [selection, setSelection] = useState<FacetSelection>({});
  const textMatches = filterEntriesByText(sortedEntries, query);

  function clearFilters(): void {
    setQuery('');
    setSelection({});
  }

  function renderChips(facet: Facet): ReactElement[] {
    return listFacetChoices(textMatches, selection, facet).map((value) => {
      const isSelected = selection[facet] === value;
      return (
        <Chip
          key={value}
          text={value}
          isSelected={isSelected}
          onPress={() => setSelection({ ...selection, [facet]: isSelected ? undefined : value })}
        />
      );
    });
  }

  const chipRows = CHIP_ROWS.map(({ label, facets }) => {
    const chips = facets.flatMap(renderChips);
    return (
      chips.length > 0 && (
        <ChipRow key={label} label={label}>
          {chips}
        </ChipRow>
      )
    );
  });

  return (
    <StepList
      step="style"
      query={query}
      onChangeQuery={setQuery}
      onShowAll={clearFilters}
      filters={entries.length >= MIN_STYLES_FOR_CHIPS && chipRows}
      header={header}
      items={groupBySeries(filterEntriesByFacets(textMatches, selection))}
      visibleItemCount={9}
      getKey={getStyleListKey}
      renderItem={(item) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : renderEntry(item)
      }
    />
  );
}
