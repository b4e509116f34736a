import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpanderProps {
  icon: IconName;
  title: string;
  summary: string;
  children: ReactNode;
}

/** A card that opens to show ledger rows. */
export function Expander({ icon, title, summary, children }: ExpanderProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isLedger>
      <Touchable
        label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.targetRow}
      >
        <Icon name={icon} tone="accent" />
        <Text variant="strong" style={layout.shrink}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" style={styles.summary}>
          {summary}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
      </Touchable>
      {isExpanded && (
        <View role="group" aria-label={title}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, textAlign: 'right' },
});
