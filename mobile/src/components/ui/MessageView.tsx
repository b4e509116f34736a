import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type StatusTone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconRing } from './IconRing';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  /** Actions. */
  children?: ReactNode;
}

/** An empty, offline or error state: what happened, and what to do next. */
export function MessageView({ icon, title, message, tone, children }: MessageViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconRing name={icon} tone={tone} />
      <View style={styles.column}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" isCentered>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  column: { width: '100%', maxWidth: 360, gap: SPACE.sm },
});
