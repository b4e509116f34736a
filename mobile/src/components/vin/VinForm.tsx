import { MAX_TYPED_VIN_LENGTH } from '@laneworth/core/vin';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/theme';
import { vinText } from '../../i18n/vin';
import { layout } from '../ui/layout';
import { TextField } from '../ui/TextField';
import { submitTypedVin, TypedVinPanel, type TypedVinPanelProps } from './TypedVinPanel';

interface VinFormProps extends Omit<TypedVinPanelProps, 'text' | 'onChangeText'> {
  initialText?: string | null;
}

export function VinForm({ initialText, ...panelProps }: VinFormProps): ReactNode {
  const [text, setText] = useState(initialText ?? '');
  return (
    <View style={layout.tightStack}>
      <TextField
        label={vinText.label}
        placeholder={vinText.placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitTypedVin(text, panelProps.onSubmit)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={MAX_TYPED_VIN_LENGTH}
        inputStyle={text !== '' && styles.vin}
      />
      <TypedVinPanel text={text} onChangeText={setText} {...panelProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  vin: { fontSize: TEXT_VARIANTS.section.fontSize, fontWeight: '700', letterSpacing: 1.5 },
});
