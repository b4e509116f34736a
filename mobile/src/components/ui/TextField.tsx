import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  inputStyle?: InputProps['style'];
}

export function TextField({
  label,
  error,
  hint,
  style,
  inputStyle,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Input label={label} isInvalid={error !== undefined} style={inputStyle} {...props} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
