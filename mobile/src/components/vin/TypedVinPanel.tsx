import { parseTypedVin, VIN_LENGTH } from '@laneworth/core/vin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useVinModelNames } from '../../hooks/use-vin';
import { vinText } from '../../i18n/vin';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { VinProblem } from './VinProblem';

export interface TypedVinPanelProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (vin: string) => void;
  submitLabel?: string;
  /** Replaces `submitLabel` while the check digit is wrong. */
  overrideLabel?: string;
}

/** Calls `onSubmit` only if `text` can be looked up. */
export function submitTypedVin(text: string, onSubmit: (vin: string) => void): void {
  const { status, vin } = parseTypedVin(text);
  if (status === 'valid') onSubmit(vin);
}

function MatchBadge({ vin }: { vin: string }): ReactNode {
  const modelNames = vinText.formatModelNames(useVinModelNames(vin));
  return (
    <Badge tone="good" icon="checkmark-circle" label={modelNames || vinText.checkDigitValid} />
  );
}

/** The character count, the problem and the action that go under any field that holds a VIN. */
export function TypedVinPanel({
  text,
  onChangeText,
  onSubmit,
  submitLabel = vinText.lookUp,
  overrideLabel = vinText.lookUpAnyway,
}: TypedVinPanelProps): ReactNode {
  const typedVin = parseTypedVin(text);
  const isValid = typedVin.status === 'valid';
  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrappingRow, styles.status]}>
        <Text variant="label" tone={typedVin.vin.length > VIN_LENGTH ? 'bad' : 'muted'}>
          {vinText.formatCharacterCount(typedVin.vin.length)}
        </Text>
        {isValid && typedVin.isCheckDigitValid && <MatchBadge vin={typedVin.vin} />}
      </View>
      <VinProblem typedVin={typedVin} />
      {typedVin.status === 'forbiddenLetters' ? (
        <Button label={vinText.replaceLetters} onPress={() => onChangeText(typedVin.suggestion)} />
      ) : (
        <Button
          size="large"
          label={isValid && !typedVin.isCheckDigitValid ? overrideLabel : submitLabel}
          isDisabled={!isValid}
          onPress={() => onSubmit(typedVin.vin)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SPACE.lg, justifyContent: 'space-between' },
});
