import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  onPress: () => void;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  label?: string;
  /** Marks a chip that opens a picker. */
  isMenu?: boolean;
}

export function Chip({ text, onPress, isSelected, label, isMenu }: ChipProps): ReactNode {
  const surfaces = useSurfaces();
  const role = isSelected === undefined ? 'button' : 'checkbox';
  const restingTone = isMenu ? 'accent' : 'text';
  const tone = isSelected ? 'onAccent' : restingTone;
  return (
    <Touchable
      label={label ?? text}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          surfaces.card,
          styles.pill,
          isMenu && surfaces.highlighted,
          isSelected && surfaces.selected,
        ]}
      >
        <Text variant="label" tone={tone}>
          {text}
        </Text>
        {isMenu && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
