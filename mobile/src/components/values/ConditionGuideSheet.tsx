import { CONDITION_LABELS, CONDITIONS } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { valuesText } from '../../i18n/values';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ConditionGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={valuesText.conditionGuideTitle} onClose={onClose}>
      <View style={layout.tightStack}>
        {CONDITIONS.map((condition) => (
          <Card key={condition}>
            <Text variant="section" tone="accent" role="heading" aria-level={2}>
              {CONDITION_LABELS[condition]}
            </Text>
            <Text>{valuesText.conditions[condition]}</Text>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}
