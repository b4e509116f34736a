import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { layout } from './layout';
import { Text } from './Text';

/** The heading of a group of list rows. */
export function SectionHeader({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" aria-level={2} style={layout.shrink}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
});
