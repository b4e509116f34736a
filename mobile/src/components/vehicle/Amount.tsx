import { formatDollars, formatSignedDollars } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonText } from '../../i18n/common';
import { getAmountTone, Text } from '../ui/Text';

/** A list row's trailing figure. */
export function Amount({ amount }: { amount: number | null }): ReactNode {
  if (amount !== null) return <Text variant="figure">{formatDollars(amount)}</Text>;
  return (
    <Text variant="caption" tone="muted" style={styles.missing}>
      {commonText.noValue}
    </Text>
  );
}

export function AmountDifference({ difference }: { difference: number }): ReactNode {
  return (
    <Text variant="label" tone={getAmountTone(difference)}>
      {formatSignedDollars(difference)}
    </Text>
  );
}

const styles = StyleSheet.create({
  missing: { maxWidth: 80, textAlign: 'right' },
});
