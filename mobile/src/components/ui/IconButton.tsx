import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { useSurfaces } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws a card behind the icon. */
  isFramed?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isFramed }: IconButtonProps): ReactNode {
  const surfaces = useSurfaces();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, isFramed && surfaces.card]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
