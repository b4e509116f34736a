import { MARK_PATHS } from '@laneworth/core/design';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/use-theme';

export function Mark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={palette.accentFill} />
      <Path d={MARK_PATHS.join('')} fill={palette.onAccent} />
    </Svg>
  );
}
