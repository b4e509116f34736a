import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIsPastFirstFrame } from '../../hooks/use-first-frame';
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
  /** A few hundred at most, so the list is not virtualized and never scrolls into a blank. */
  items: readonly Item[];
  /** The items that fill a tall phone's screen. The rest render after the first frame. */
  visibleItemCount: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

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
  const deferredCount = useDeferredValue(useIsPastFirstFrame() ? items.length : 0);
  const renderedCount = Math.max(visibleItemCount, deferredCount);
  const listRef = useRef<ScrollView>(null);
  const previousItemCount = useRef(items.length);
  useEffect(() => {
    if (items.length !== previousItemCount.current)
      listRef.current?.scrollTo({ y: 0, animated: false });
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
      <ScrollView
        ref={listRef}
        testID={`${step}-list`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {items.length > 0 ? header : <NoMatches onShowAll={onShowAll} />}
        {items.slice(0, renderedCount).map((item) => (
          <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  content: { flexGrow: 1, padding: SPACE.md, paddingTop: SPACE.xs },
});
