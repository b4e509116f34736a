import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/use-theme';
import { layout, useSurfaces } from './layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  tone?: Tone;
}

/** Two or three summary figures side by side, between rules. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  const surfaces = useSurfaces();
  const variant = useIsNarrow() ? 'figure' : 'section';
  return (
    <View style={[layout.columns, styles.row, surfaces.topRule, surfaces.bottomRule]}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant={variant} tone={tone}>
            {value}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: SPACE.sm },
  stat: { flexGrow: 1, alignItems: 'center' },
});
