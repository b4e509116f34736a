import type { FigureKey } from '@laneworth/core/valuation';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useValueHistory } from '../../hooks/use-guide';
import { valuesText } from '../../i18n/values';
import { NO_FIGURE } from '../../lib/amounts';
import { getMovement } from '../../lib/trend';
import { Text } from '../ui/Text';
import { AmountDifference } from '../vehicle/Amount';

const MOVEMENT_DAY_COUNTS = [30, 90];

/** How far the chosen figure's base value has moved. */
export const Movement = memo(function Movement({
  styleId,
  figureKey,
}: {
  styleId: string;
  figureKey: FigureKey;
}): ReactNode {
  const { data: history = [] } = useValueHistory(styleId);
  return (
    <View style={styles.row}>
      {MOVEMENT_DAY_COUNTS.map((dayCount) => {
        const movement = getMovement(history, figureKey, dayCount);
        return (
          <Text key={dayCount} variant="label" tone="muted">
            {valuesText.formatMovement(dayCount)}{' '}
            {movement === null ? NO_FIGURE : <AmountDifference difference={movement} />}
          </Text>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
});
