import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '../../constants/theme';
import { layout, useSurfaces } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Muted lines under the title. */
  details?: readonly string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  isHighlighted?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A tappable card: picture, text lines, trailing figure. */
export function ListRow({
  title,
  details = [],
  leading,
  trailing,
  trailingLabel,
  isHighlighted,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const surfaces = useSurfaces();
  return (
    <Touchable
      label={[title, ...details, trailingLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      testID={testID}
      style={[surfaces.card, styles.row, layout.listItem, isHighlighted && surfaces.highlighted]}
    >
      {leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" tone="muted">
            {detail}
          </Text>
        ))}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    minHeight: 56,
    padding: ROW_GAP,
  },
});
