import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { layout, useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TileRowProps<Value> {
  values: readonly Value[];
  columnCount: number;
  onSelect: (value: Value) => void;
}

/** One row of a grid of years or makes. */
export function TileRow<Value extends string | number>({
  values,
  columnCount,
  onSelect,
}: TileRowProps<Value>): ReactNode {
  const surfaces = useSurfaces();
  return (
    <View style={[layout.columns, layout.listItem]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => {
        const value = values[columnIndex];
        if (value === undefined) return <View key={columnIndex} style={layout.emptyCell} />;
        return (
          <Touchable
            key={columnIndex}
            label={String(value)}
            onPress={() => onSelect(value)}
            style={[surfaces.card, styles.tile]}
          >
            <Text variant="strong" isCentered maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 52, justifyContent: 'center', borderRadius: RADIUS.control },
});
