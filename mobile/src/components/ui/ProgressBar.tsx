import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/use-theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.divider },
  fill: { height: '100%', borderRadius: 3, backgroundColor: palette.accentFill },
}));
