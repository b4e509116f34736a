import { formatFigureKey, MILEAGE_NOT_ADJUSTED } from '@laneworth/core/valuation';
import { formatModelName, formatStyleName } from '@laneworth/core/vehicles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '../../../constants/theme';
import { useTodayTotal } from '../../../hooks/use-q-list';
import { qListText } from '../../../i18n/q-list';
import { formatAmount } from '../../../lib/amounts';
import type { QListRow } from '../../../lib/q-list/rows';
import { Icon } from '../../ui/Icon';
import { layout, useSurfaces } from '../../ui/layout';
import { getAmountTone, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BACKUP_SYMBOLS } from '../SnapshotBadges';
import { RowCover } from './RowCover';

interface SavedRowProps {
  row: QListRow;
  /** Makes the row a checkbox. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

function RowSymbol({ row, isSelected }: Pick<SavedRowProps, 'row' | 'isSelected'>): ReactNode {
  if (isSelected !== undefined)
    return (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isSelected ? 'accent' : 'muted'}
        size={24}
      />
    );
  const { icon, tone } = BACKUP_SYMBOLS[row.backupState];
  return row.backupState !== 'complete' && <Icon name={icon} tone={tone} />;
}

export function SavedRow({ row, isSelected, onPress, onLongPress }: SavedRowProps): ReactNode {
  const surfaces = useSurfaces();
  const todayTotal = useTodayTotal(row);
  const { vehicle, total } = row;
  const movement = total === null || todayTotal === null ? null : todayTotal - total;
  const note = row.note.trim().replace(/\s*\n\s*/g, ' · ');
  const details = [
    formatStyleName(vehicle),
    qListText.formatInputs(row.inputs),
    row.isMileageIgnored && MILEAGE_NOT_ADJUSTED,
    row.vin,
  ].filter(Boolean);
  const labelParts = [
    formatModelName(vehicle),
    ...details,
    `${formatFigureKey(row.figureKey)} ${formatAmount(total)}`,
    movement !== null && qListText.formatMovement(movement),
    note,
    row.mediaCount > 0 && qListText.formatMediaCount(row.mediaCount),
    qListText.backupStates[row.backupState],
  ];

  return (
    <Touchable
      testID="saved-row"
      label={labelParts.filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[surfaces.card, styles.card, isSelected && surfaces.highlighted]}
    >
      <View style={styles.identity}>
        <RowCover row={row} />
        <View style={layout.fill}>
          <Text variant="strong">{formatModelName(vehicle)}</Text>
          <Text variant="caption" tone="muted">
            {details.join('\n')}
          </Text>
          {note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
        </View>
        <RowSymbol row={row} isSelected={isSelected} />
      </View>
      <View style={[styles.figures, surfaces.topRule]}>
        <Text variant={total === null ? 'label' : 'title'} style={layout.shrink}>
          {formatAmount(total)}
        </Text>
        <View style={styles.captions}>
          <Text variant="caption" tone="muted">
            {formatFigureKey(row.figureKey)}
          </Text>
          {movement !== null && (
            <Text variant="badge" tone={getAmountTone(movement)}>
              {qListText.formatMovement(movement)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: ROW_GAP, paddingTop: ROW_GAP, paddingBottom: SPACE.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: 44,
    paddingTop: SPACE.sm,
  },
  captions: { flexGrow: 1, alignItems: 'flex-end' },
});
