import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, ROW_GAP } from '../../constants/theme';
import { commonText } from '../../i18n/common';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const hasText = props.value !== '';
  return (
    <View style={styles.container}>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, hasText && styles.clearable]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" tone="muted" />
      </View>
      {hasText && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            tone="muted"
            label={commonText.clearText}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 40 },
  clearable: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: ROW_GAP, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
