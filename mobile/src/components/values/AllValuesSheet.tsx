import {
  CONDITION_LABELS,
  CONDITIONS,
  type FigureKey,
  formatFigureKey,
  getFigureIndex,
  getMatrix,
  MARKET_LABELS,
  MARKETS,
  MILEAGE_NOT_ADJUSTED,
  type Valuation,
} from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/theme';
import { valuesText } from '../../i18n/values';
import { formatAmount, NO_FIGURE } from '../../lib/amounts';
import { Badge } from '../ui/Badge';
import { layout, useSurfaces } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Amount } from '../vehicle/Amount';
import { SampleBadge, ValueDateBadge } from '../vehicle/ValueBadges';

interface AllValuesSheetProps {
  /** Null while the mileage is invalid. */
  valuation: Valuation | null;
  figureKey: FigureKey;
  onSelect: (key: FigureKey) => void;
  onClose: () => void;
}

export function AllValuesSheet({
  valuation,
  figureKey,
  onSelect,
  onClose,
}: AllValuesSheetProps): ReactNode {
  const surfaces = useSurfaces();

  function renderCell(key: FigureKey): ReactNode {
    const figureIndex = getFigureIndex(key);
    if (figureIndex < 0) return <View key={key.market} style={layout.emptyCell} />;
    const matrix = valuation && getMatrix(valuation, key);
    return (
      <Touchable
        key={key.market}
        label={`${formatFigureKey(key)}, ${matrix ? formatAmount(matrix.total) : valuesText.checkMileage}`}
        style={[
          surfaces.card,
          styles.cell,
          figureIndex === getFigureIndex(figureKey) && surfaces.highlighted,
        ]}
        onPress={() => {
          onSelect(key);
          onClose();
        }}
      >
        {matrix ? <Amount amount={matrix.total} /> : <Text>{NO_FIGURE}</Text>}
      </Touchable>
    );
  }

  return (
    <Sheet title={valuesText.allValues} onClose={onClose}>
      <View style={layout.tightStack}>
        <View style={[layout.columns, styles.header, surfaces.bottomRule]}>
          {MARKETS.map((market) => (
            <Text
              key={market}
              variant="strong"
              tone="accent"
              isCentered
              maxFontSizeMultiplier={1.1}
              style={layout.fill}
            >
              {MARKET_LABELS[market]}
            </Text>
          ))}
        </View>
        {CONDITIONS.map((condition) => (
          <View key={condition} style={styles.conditionRow}>
            <Text variant="label" tone="muted">
              {CONDITION_LABELS[condition]}
            </Text>
            <View style={layout.columns}>
              {MARKETS.map((market) => renderCell({ market, condition }))}
            </View>
          </View>
        ))}
      </View>
      <View style={layout.wrappingRow}>
        {valuation ? (
          <ValueDateBadge valueDate={valuation.valueDate} />
        ) : (
          <Badge tone="bad" label={valuesText.checkMileage} />
        )}
        <SampleBadge />
        {valuation?.isMileageIgnored && <Badge tone="caution" label={MILEAGE_NOT_ADJUSTED} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  conditionRow: { gap: SPACE.xs },
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
