import { type ReactNode, useState } from 'react';
import type { Choice } from '../../lib/choices';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { layout } from './layout';
import { PickerSheet } from './PickerSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  placeholder?: string;
  onSelect: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  choices,
  value,
  placeholder = '',
  onSelect,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, layout.row, fieldProps.error !== undefined && styles.invalid]}
      >
        <Text tone={selectedLabel ? 'text' : 'muted'} numberOfLines={1} style={layout.fill}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" tone="muted" size={18} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          choices={choices}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
