import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** A heading and an instruction, above a form or a pick list. */
export function Prompt({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
