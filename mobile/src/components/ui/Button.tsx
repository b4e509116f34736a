import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, ROW_GAP, SPACE, type Tone } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'onAccent',
  plainDanger: 'bad',
} satisfies Record<string, Tone>;

const LABEL_VARIANTS = { small: 'label', medium: 'strong', large: 'section' } as const;

export interface ButtonProps {
  label: string;
  /** What a screen reader announces, where `label` alone is too short. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], size === 'large' && styles.large, style]}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} tone={tone} size={size === 'large' ? 24 : 20} />}
      <Text variant={LABEL_VARIANTS[size]} tone={tone} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  large: { minHeight: 60 },
  primary: { backgroundColor: palette.accentFill },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.divider },
  danger: { backgroundColor: palette.dangerFill },
  plain: { paddingHorizontal: SPACE.sm },
  plainDanger: { paddingHorizontal: SPACE.sm },
}));
