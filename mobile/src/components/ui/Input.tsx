import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/use-theme';
import { useFieldStyles } from './Field';

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accentFill}
      maxFontSizeMultiplier={1.6}
      style={[
        styles.box,
        styles.input,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
