import { type ReactNode, useState } from 'react';
import type { Choice } from '../../lib/choices';
import { Chip } from '../ui/Chip';
import { PickerSheet } from '../ui/PickerSheet';

interface PickerChipProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A filter chip that shows its value and opens a picker. */
export function PickerChip<Value extends string>(props: PickerChipProps<Value>): ReactNode {
  const { title, choices, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const text = choices.find((choice) => choice.value === value)?.label ?? value;
  return (
    <>
      <Chip isMenu text={text} label={`${title}, ${text}`} onPress={() => setIsOpen(true)} />
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
