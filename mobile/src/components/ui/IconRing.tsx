import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface IconRingProps {
  name: IconName;
  tone?: StatusTone;
  size?: number;
}

export function IconRing({ name, tone = 'accent', size = 72 }: IconRingProps): ReactNode {
  const palette = usePalette();
  const colors = { borderColor: palette[tone], backgroundColor: palette[`${tone}Tint`] };
  return (
    <View style={[styles.ring, colors, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={name} tone={tone} size={size * 0.45} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
