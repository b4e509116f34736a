import type { GuideEntry } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '../../constants/theme';
import { useLookups } from '../../hooks/use-history';
import { useIsNarrow } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { vinText } from '../../i18n/vin';
import { formatAmount } from '../../lib/amounts';
import { getWholesaleAverage, sortEntries } from '../../lib/lookup/style-list';
import { pushRoute } from '../../lib/navigation';
import { createValuesHref } from '../../lib/routes';
import {
  formatSharedFields,
  listDifferenceLines,
  listDifferingFields,
  listModelNames,
  MODEL_FIELDS,
} from '../../lib/vin/style-differences';
import { FigureCaption } from '../lookup/FigureCaption';
import { StyleList } from '../lookup/StyleList';
import { layout, useSurfaces } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Amount } from '../vehicle/Amount';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';
import { Prompt } from './Prompt';

/** A longer list gets the drilldown's search field and chips. */
const MAX_UNFILTERED_MATCH_COUNT = 16;

function SharedIdentity({
  vin,
  matches,
}: {
  vin: string;
  matches: readonly VehicleStyle[];
}): ReactNode {
  const surfaces = useSurfaces();
  const isNarrow = useIsNarrow();
  const [style] = matches;
  if (!style) return null;
  const details = [
    formatSharedFields(style, listDifferingFields(matches)),
    commonText.formatVin(vin),
  ];
  return (
    <View style={[surfaces.card, layout.targetRow, styles.identity]}>
      {!isNarrow && <VehicleSilhouette bodyStyle={style.bodyStyle} vehicleClass={style.class} />}
      <View style={layout.fill}>
        <Text variant="section">{vinText.formatModelNames(listModelNames(matches))}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="caption" tone="muted" selectable>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The styles that a VIN could be: what they share, then what sets each apart, with its value. */
export function VinMatches({
  vin,
  entries,
}: {
  vin: string;
  entries: readonly GuideEntry[];
}): ReactNode {
  const previousStyleId = useLookups().find((lookup) => lookup.vin === vin)?.styleId;
  const matches = entries.map(({ style }) => style);
  const differingFields = listDifferingFields(matches);

  function renderEntry(entry: GuideEntry): ReactElement {
    const { style } = entry;
    const [title = style.series, ...details] = listDifferenceLines(style, differingFields);
    const isPrevious = style.id === previousStyleId;
    const amount = getWholesaleAverage(entry);
    return (
      <ListRow
        testID="style-row"
        title={title}
        details={isPrevious ? [...details, vinText.previousPick] : details}
        isHighlighted={isPrevious}
        trailing={<Amount amount={amount} />}
        trailingLabel={formatAmount(amount)}
        onPress={() => pushRoute(createValuesHref({ styleId: style.id, vin }))}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SharedIdentity vin={vin} matches={matches} />
      <Prompt
        title={vinText.formatMatchCount(entries.length)}
        message={vinText.formatDifferences(differingFields.map((field) => vinText.fields[field]))}
      />
      <FigureCaption />
    </View>
  );

  const isOneModel = !differingFields.some((field) => MODEL_FIELDS.includes(field));
  if (isOneModel && entries.length > MAX_UNFILTERED_MATCH_COUNT) {
    return (
      <View style={styles.filteredList}>
        <StyleList entries={entries} header={header} renderEntry={renderEntry} />
      </View>
    );
  }
  return (
    <FlatList
      data={sortEntries(entries)}
      keyExtractor={({ style }) => style.id}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: ROW_GAP },
  header: { gap: ROW_GAP },
  filteredList: { flex: 1, paddingTop: SPACE.sm },
});
