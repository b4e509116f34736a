import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { TEXT_VARIANTS, type TextVariant, type Tone } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

/** Large type grows less with the system's text size, so that figures stay on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1,
  display: 1.1,
  title: 1.2,
  figure: 1.4,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  tone = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[variantStyles[variant], styles[tone], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

/** Green for a gain, red for a loss. */
export function getAmountTone(amount: number): Tone {
  if (amount === 0) return 'muted';
  return amount > 0 ? 'good' : 'bad';
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const useStyles = createStylesHook((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  good: { color: palette.good },
  caution: { color: palette.caution },
  bad: { color: palette.bad },
  onAccent: { color: palette.onAccent },
  centered: { textAlign: 'center' },
}));
