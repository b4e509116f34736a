import { getSavedTotal } from '@laneworth/core/q-list';
import { formatFigureKey, MILEAGE_NOT_ADJUSTED } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/use-theme';
import { qListText, savedText, saveText } from '../../i18n/q-list';
import { formatAmount } from '../../lib/amounts';
import type { SnapshotDraft } from '../../lib/q-list/snapshots';
import { layout, useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { AmountDifference } from '../vehicle/Amount';
import { SavedSampleBadge } from './SnapshotBadges';

interface ColumnProps {
  title: string;
  snapshot: SnapshotDraft;
  isHighlighted?: boolean;
}

function Column({ title, snapshot, isHighlighted }: ColumnProps): ReactNode {
  const surfaces = useSurfaces();
  const { valuation, figureKey, inputs } = snapshot;
  const details = [
    formatFigureKey(figureKey),
    qListText.formatInputs(inputs),
    valuation.isMileageIgnored && MILEAGE_NOT_ADJUSTED,
    savedText.formatValueDate(valuation.valueDate),
  ];
  return (
    <View accessible style={[surfaces.card, styles.column, isHighlighted && surfaces.highlighted]}>
      <Text variant="label" tone={isHighlighted ? 'accent' : 'muted'}>
        {title}
      </Text>
      <Text variant={useIsNarrow() ? 'section' : 'title'}>
        {formatAmount(getSavedTotal(snapshot))}
      </Text>
      <Text variant="caption" tone="muted">
        {details.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

interface SnapshotComparisonProps {
  saved: SnapshotDraft;
  draft: SnapshotDraft;
  draftTitle: string;
}

/** The saved figure beside the one that would replace it. */
export function SnapshotComparison({
  saved,
  draft,
  draftTitle,
}: SnapshotComparisonProps): ReactNode {
  const savedTotal = getSavedTotal(saved);
  const draftTotal = getSavedTotal(draft);
  return (
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <Column title={saveText.savedColumn} snapshot={saved} />
        <Column title={draftTitle} snapshot={draft} isHighlighted />
      </View>
      <View style={[layout.wrappingRow, styles.summary]}>
        {savedTotal !== null && draftTotal !== null && (
          <Text variant="label" tone="muted">
            {saveText.difference} <AmountDifference difference={draftTotal - savedTotal} />
          </Text>
        )}
        <SavedSampleBadge isSample={saved.isSample || draft.isSample} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, padding: ROW_GAP },
  summary: { justifyContent: 'space-between' },
});
