import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, ROW_GAP, SPACE, TEXT_VARIANTS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="caption" tone="bad" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook((palette) => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: ROW_GAP,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  input: { color: palette.text, fontSize: TEXT_VARIANTS.body.fontSize },
  focused: {
    borderColor: palette.accentFill,
    outlineColor: palette.accentFill,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.bad, outlineColor: palette.bad },
}));
