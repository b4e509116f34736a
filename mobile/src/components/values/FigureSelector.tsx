import {
  type Condition,
  CONDITION_LABELS,
  type FigureKey,
  getMatrix,
  getNearestFigureKey,
  listConditions,
  MARKET_LABELS,
  MARKETS,
  type Valuation,
} from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '../../constants/theme';
import { valuesText } from '../../i18n/values';
import { formatAmount, isLongAmount, NO_FIGURE } from '../../lib/amounts';
import { useSurfaces } from '../ui/layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FigureSelectorProps {
  /** Null while the mileage is invalid. */
  valuation: Valuation | null;
  figureKey: FigureKey;
  onSelect: (key: FigureKey) => void;
}

/** The three market tabs, and a tile for each condition of the chosen market. */
export function FigureSelector({ valuation, figureKey, onSelect }: FigureSelectorProps): ReactNode {
  const surfaces = useSurfaces();
  const { market } = figureKey;
  const hasLongAmount = valuation?.matrices.some(({ total }) => isLongAmount(total ?? 0));
  const figureVariant = hasLongAmount ? 'figure' : 'title';

  function renderTile(condition: Condition): ReactNode {
    const isSelected = condition === figureKey.condition;
    const matrix = valuation && getMatrix(valuation, { market, condition });
    const figure = matrix ? formatAmount(matrix.total) : NO_FIGURE;
    return (
      <Touchable
        key={condition}
        role="radio"
        label={`${CONDITION_LABELS[condition]}, ${figure}`}
        aria-checked={isSelected}
        onPress={() => onSelect({ market, condition })}
        style={[surfaces.card, styles.tile, isSelected && surfaces.highlighted]}
      >
        <Text variant="label" tone={isSelected ? 'accent' : 'muted'}>
          {CONDITION_LABELS[condition]}
        </Text>
        <Text variant={matrix?.total === null ? 'label' : figureVariant}>{figure}</Text>
      </Touchable>
    );
  }

  return (
    <>
      <SegmentedControl
        label={valuesText.market}
        values={MARKETS}
        labels={MARKET_LABELS}
        selectedValue={market}
        onSelect={(value) => onSelect(getNearestFigureKey(value, figureKey.condition))}
      />
      <View role="radiogroup" aria-label={valuesText.condition} style={styles.tiles}>
        {listConditions(market).map(renderTile)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACE.xs,
  },
});
