import { findMileageAnomaly, getExpectedMileage, type GuideEntry } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import type { ValuationForm } from '../../hooks/use-valuation-form';
import { valuesText } from '../../i18n/values';
import { REGION_CHOICES } from '../../lib/choices';
import { layout } from '../ui/layout';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_MILEAGE_TEXT_LENGTH = 20;
const ANOMALY_DELAY_MS = 800;

interface ValuationFieldsProps {
  entry: GuideEntry;
  form: ValuationForm;
}

export function ValuationFields({ entry, form }: ValuationFieldsProps): ReactNode {
  const expectedMileage =
    entry.valueDate === null ? null : getExpectedMileage(entry.style, entry.valueDate);
  // Debounced, since every reading looks too low while its first digits are typed.
  const mileage = useDebouncedValue(form.inputs?.mileage ?? null, ANOMALY_DELAY_MS);
  const anomaly =
    mileage !== null && expectedMileage !== null && findMileageAnomaly(mileage, expectedMileage);
  return (
    <View>
      <View style={layout.columns}>
        <TextField
          label={valuesText.mileage}
          placeholder={valuesText.mileagePlaceholder}
          hint={
            expectedMileage === null ? undefined : valuesText.formatExpectedMileage(expectedMileage)
          }
          error={form.mileageError}
          value={form.mileageText}
          onChangeText={form.setMileageText}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          maxLength={MAX_MILEAGE_TEXT_LENGTH}
          style={layout.fill}
          inputStyle={form.mileageText !== '' && styles.mileage}
        />
        <SelectField
          label={valuesText.state}
          choices={REGION_CHOICES}
          value={form.state}
          onSelect={form.setState}
          style={layout.fill}
        />
      </View>
      {anomaly && (
        <Text variant="caption" tone="caution">
          {valuesText.mileageAnomalies[anomaly]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mileage: { fontSize: 18, fontWeight: '700' },
});
