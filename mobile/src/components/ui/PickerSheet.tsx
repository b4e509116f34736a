import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { commonText } from '../../i18n/common';
import type { Choice } from '../../lib/choices';
import { filterByText } from '../../lib/search/text-filter';
import { Icon } from './Icon';
import { layout, useSurfaces } from './layout';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_CHOICES_FOR_SEARCH = 10;

interface PickerSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value extends string | number>({
  title,
  choices,
  value,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const surfaces = useSurfaces();
  const [query, setQuery] = useState('');

  const rows = filterByText(choices, query, ({ label, detail = '', keyword = '' }) => [
    label,
    detail,
    keyword,
  ]).map((choice) => {
    const isSelected = choice.value === value;
    return (
      <Touchable
        key={choice.value}
        role="radio"
        label={choice.label}
        aria-checked={isSelected}
        style={[layout.targetRow, surfaces.bottomRule]}
        onPress={() => {
          onClose();
          onSelect(choice.value);
        }}
      >
        <Text
          variant={isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'accent' : 'text'}
          style={layout.fill}
        >
          {choice.label}
        </Text>
        {isSelected && <Icon name="checkmark" tone="accent" />}
        {choice.detail !== undefined && (
          <Text variant="caption" tone="muted">
            {choice.detail}
          </Text>
        )}
      </Touchable>
    );
  });
  const list = (
    <View role="radiogroup" aria-label={title}>
      {rows}
    </View>
  );

  if (choices.length < MIN_CHOICES_FOR_SEARCH)
    return (
      <Sheet title={title} onClose={onClose}>
        {list}
      </Sheet>
    );
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={layout.gutter}>
        <SearchField label={commonText.typeToNarrow} value={query} onChangeText={setQuery} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.listContent}>
        {rows.length > 0 ? list : <NoMatches onShowAll={() => setQuery('')} />}
      </ScrollView>
    </Sheet>
  );
}
