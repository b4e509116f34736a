import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { qListText } from '../../../i18n/q-list';
import { SORT_ORDERS, type SortOrder } from '../../../lib/q-list/rows';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { PickerSheet } from '../../ui/PickerSheet';
import { SearchField } from '../../ui/SearchField';

const SORT_CHOICES = SORT_ORDERS.map((value) => ({ value, label: qListText.sortOrders[value] }));

interface ListToolbarProps {
  query: string;
  sortOrder: SortOrder;
  onQueryChange: (query: string) => void;
  onSortOrderChange: (order: SortOrder) => void;
}

export function ListToolbar({
  query,
  sortOrder,
  onQueryChange,
  onSortOrderChange,
}: ListToolbarProps): ReactNode {
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <SearchField label={qListText.search} value={query} onChangeText={onQueryChange} />
      </View>
      <IconButton
        isFramed
        icon="swap-vertical"
        label={qListText.formatSort(qListText.sortOrders[sortOrder])}
        onPress={() => setIsSorting(true)}
      />
      {isSorting && (
        <PickerSheet
          title={qListText.sort}
          choices={SORT_CHOICES}
          value={sortOrder}
          onSelect={onSortOrderChange}
          onClose={() => setIsSorting(false)}
        />
      )}
    </View>
  );
}
