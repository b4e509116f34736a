import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type StatusTone } from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="badge" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
