import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
