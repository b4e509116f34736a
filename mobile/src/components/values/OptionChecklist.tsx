import { formatSignedDollars } from '@laneworth/core/format';
import type { OptionAdjustment } from '@laneworth/core/valuation';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { valuesText } from '../../i18n/values';
import { Expander } from '../ui/Expander';
import { Icon } from '../ui/Icon';
import { layout, useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AmountDifference } from '../vehicle/Amount';

interface OptionChecklistProps {
  options: readonly OptionAdjustment[];
  selectedCodes: readonly string[];
  onToggle: (code: string) => void;
}

export const OptionChecklist = memo(function OptionChecklist({
  options,
  selectedCodes,
  onToggle,
}: OptionChecklistProps): ReactNode {
  const rowStyle = [layout.targetRow, useSurfaces().topRule];
  if (options.length === 0) return null;

  const selectableOptions = options.filter(({ includedStandard }) => !includedStandard);
  const selectedCount = selectableOptions.filter(({ code }) => selectedCodes.includes(code)).length;
  return (
    <Expander
      icon="options-outline"
      title={valuesText.options}
      summary={valuesText.formatSelectedCount(selectedCount, selectableOptions.length)}
    >
      {selectableOptions.map(({ code, label, amount }) => {
        const isSelected = selectedCodes.includes(code);
        return (
          <Touchable
            key={code}
            role="checkbox"
            label={`${label}, ${formatSignedDollars(amount)}`}
            aria-checked={isSelected}
            onPress={() => onToggle(code)}
            style={rowStyle}
          >
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              tone={isSelected ? 'accent' : 'muted'}
              size={24}
            />
            <Text style={layout.fill}>{label}</Text>
            <AmountDifference difference={amount} />
          </Touchable>
        );
      })}
      {options
        .filter(({ includedStandard }) => includedStandard)
        .map(({ code, label }) => (
          <View key={code} accessible style={rowStyle}>
            <Icon name="checkmark" tone="muted" size={24} />
            <Text tone="muted" style={layout.fill}>
              {label}
            </Text>
            <Text variant="label" tone="muted">
              {valuesText.included}
            </Text>
          </View>
        ))}
    </Expander>
  );
});
