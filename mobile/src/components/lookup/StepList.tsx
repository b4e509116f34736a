import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { lookupText } from '../../i18n/lookup';
import type { LookupStep } from '../../lib/lookup/path';
import { NoMatches } from '../ui/NoMatches';
import { SearchField } from '../ui/SearchField';

interface StepListProps<Item> {
  step: LookupStep;
  query: string;
  onChangeQuery: (query: string) => void;
  onShowAll: () => void;
  /** Chips between the search field and the list. */
  filters?: ReactNode;
  header?: ReactElement;
  items: readonly Item[];
  /** The items that fill a tall phone's screen. */
  visibleItemCount: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** The search field, filters and list that every drilldown step has. */
export function StepList<Item>({
  step,
  query,
  onChangeQuery,
  onShowAll,
  filters,
  header,
  items,
  visibleItemCount,
  getKey,
  renderItem,
}: StepListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const previousItemCount = useRef(items.length);
  useEffect(() => {
    if (items.length !== previousItemCount.current)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    previousItemCount.current = items.length;
  }, [items.length]);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={lookupText.filterLabels[step]}
          inputMode={step === 'year' ? 'numeric' : 'text'}
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      {filters}
      <FlatList
        ref={listRef}
        testID={`${step}-list`}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={visibleItemCount}
        maxToRenderPerBatch={visibleItemCount}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={items.length > 0 ? header : null}
        ListEmptyComponent={<NoMatches onShowAll={onShowAll} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  content: { flexGrow: 1, padding: SPACE.md, paddingTop: SPACE.xs },
});
