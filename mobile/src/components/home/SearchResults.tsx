import { formatFigureKey, WHOLESALE_AVERAGE } from '@laneworth/core/valuation';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useModelEntries } from '../../hooks/use-guide';
import { commonText } from '../../i18n/common';
import { homeText } from '../../i18n/home';
import { filterEntriesByText, sortEntries } from '../../lib/lookup/style-list';
import { pushRoute } from '../../lib/navigation';
import { createLookupHref } from '../../lib/routes';
import { searchCatalog, type SearchResult } from '../../lib/search/search-catalog';
import type { SearchIndex } from '../../lib/search/search-index';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { SectionHeader } from '../ui/SectionHeader';
import { StyleRow } from '../vehicle/StyleRow';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';

/** With more matches than this, the drilldown's chips are the quicker way. */
const MAX_DIRECT_STYLE_COUNT = 6;

function describeResult({ target, years, listStyleNames, missingYear }: SearchResult): string {
  if (target.make === undefined) return homeText.allMakes;
  if (target.model === undefined) return homeText.allModels;
  const styleNames = listStyleNames?.() ?? [];
  const parts = styleNames.length > 0 ? [styleNames.join(' ')] : [];
  if (missingYear !== undefined) parts.push(homeText.formatNotSoldIn(missingYear));
  if (target.year === undefined)
    parts.push(years.length > 1 ? `${years[0]}–${years.at(-1)}` : `${years[0]}`);
  return parts.join(' · ') || homeText.allStyles;
}

function ResultRow({ result }: { result: SearchResult }): ReactNode {
  const { target, nameplate } = result;
  return (
    <ListRow
      testID="search-result"
      title={[target.year, target.make, target.model].filter(Boolean).join(' ')}
      details={[describeResult(result)]}
      leading={
        nameplate && (
          <VehicleSilhouette bodyStyle={nameplate.bodyStyle} vehicleClass={nameplate.class} />
        )
      }
      trailing={<Icon name="chevron-forward" tone="muted" size={18} />}
      onPress={() => pushRoute(createLookupHref(target))}
    />
  );
}

function MatchingStyles({
  year,
  make,
  model,
  query,
}: {
  year: number;
  make: string;
  model: string;
  query: string;
}): ReactNode {
  const { data: entries = [] } = useModelEntries(year, make, model);
  const matches = filterEntriesByText(entries, query);
  if (matches.length === 0 || matches.length > MAX_DIRECT_STYLE_COUNT) return null;
  return (
    <>
      <SectionHeader
        title={`${year} ${make} ${model}`}
        caption={formatFigureKey(WHOLESALE_AVERAGE)}
      />
      {sortEntries(matches).map((entry) => (
        <StyleRow key={entry.style.id} entry={entry} />
      ))}
    </>
  );
}

export const SearchResults = memo(function SearchResults({
  index,
  query,
}: {
  index: SearchIndex;
  query: string;
}): ReactNode {
  const results = searchCatalog(index, query);
  const [bestResult] = results;
  if (!bestResult) {
    return (
      <MessageView
        icon="search"
        title={homeText.noResultsTitle}
        message={homeText.noResultsMessage}
      >
        <Button
          variant="secondary"
          label={commonText.browse}
          onPress={() => pushRoute(createLookupHref())}
        />
      </MessageView>
    );
  }

  const { year, make, model, query: styleQuery = '' } = bestResult.target;
  return (
    <View>
      {/* Keyed by rank, so that typing updates rows instead of remounting them. */}
      {results.map((result, rank) => (
        <ResultRow key={rank} result={result} />
      ))}
      {year !== undefined && make !== undefined && model !== undefined && (
        <MatchingStyles year={year} make={make} model={model} query={styleQuery} />
      )}
    </View>
  );
});
