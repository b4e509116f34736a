import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const surfaces = useSurfaces();
  return (
    <View role="tablist" aria-label={label} style={[surfaces.card, styles.track]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={labels[value]}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && surfaces.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'onAccent' : 'muted'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {labels[value]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3 },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
