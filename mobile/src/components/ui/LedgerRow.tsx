import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { layout, useSurfaces } from './layout';
import { Text } from './Text';

interface LedgerRowProps {
  label: string;
  detail?: string | null;
  value?: string;
  valueTone?: Tone;
  /** Omits the rule above the row. */
  isFirst?: boolean;
  /** A trailing control. */
  children?: ReactNode;
  testID?: string;
}

export function LedgerRow({
  label,
  detail,
  value,
  valueTone,
  isFirst,
  children,
  testID,
}: LedgerRowProps): ReactNode {
  const surfaces = useSurfaces();
  return (
    <View
      accessible={!children}
      testID={testID}
      style={[layout.targetRow, !isFirst && surfaces.topRule]}
    >
      <View style={layout.fill}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="figure" tone={valueTone} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '62%', textAlign: 'right' },
});
