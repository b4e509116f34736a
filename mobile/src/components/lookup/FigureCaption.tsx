import { formatFigureKey, WHOLESALE_AVERAGE } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { SampleBadge } from '../vehicle/ValueBadges';

/** Names the figure that a list of models or styles shows. */
export function FigureCaption({
  text = formatFigureKey(WHOLESALE_AVERAGE),
}: {
  text?: string;
}): ReactNode {
  return (
    <View style={[layout.row, layout.listItem]}>
      <Text variant="caption" tone="muted" style={layout.fill}>
        {text}
      </Text>
      <SampleBadge />
    </View>
  );
}
