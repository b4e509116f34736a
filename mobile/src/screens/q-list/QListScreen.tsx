import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { DeleteItemsDialog } from '../../components/q-list/DeleteItemsDialog';
import { ListStatus } from '../../components/q-list/list/ListStatus';
import { ListToolbar } from '../../components/q-list/list/ListToolbar';
import { SelectionFooter } from '../../components/q-list/list/SelectionFooter';
import { SwipeableRow } from '../../components/q-list/list/SwipeableRow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { MessageView } from '../../components/ui/MessageView';
import { NoMatches } from '../../components/ui/NoMatches';
import { PageScrollView, TabPage } from '../../components/ui/Page';
import { QueryView } from '../../components/ui/QueryView';
import { showErrorToast } from '../../components/ui/Toast';
import { useCsvSharing, useQListRows } from '../../hooks/use-q-list';
import { useRowSelection } from '../../hooks/use-row-selection';
import { commonText } from '../../i18n/common';
import { qListText } from '../../i18n/q-list';
import { pushRoute } from '../../lib/navigation';
import {
  type QListRow,
  searchRows,
  type SortOrder,
  sortRows,
  sumTotals,
} from '../../lib/q-list/rows';
import { createLookupHref } from '../../lib/routes';

/** Anchoring would hide a new row above the visible ones. */
const NO_SCROLL_ANCHORING = { disabled: true };

function SavedList({ rows }: { rows: readonly QListRow[] }): ReactNode {
  const listRef = useRef<FlashListRef<QListRow>>(null);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [rowsToDelete, setRowsToDelete] = useState<readonly QListRow[] | null>(null);
  const { selectedIds, selectIds, toggleId, endSelection } = useRowSelection();
  const sharing = useCsvSharing(showErrorToast);

  const deferredQuery = useDeferredValue(query);
  const sortedRows = useMemo(() => sortRows(rows, sortOrder), [rows, sortOrder]);
  const visibleRows = useMemo(
    () => searchRows(sortedRows, deferredQuery),
    [sortedRows, deferredQuery],
  );
  // A row that the search hides is never deleted or shared.
  const selectedRows = visibleRows.filter(({ id }) => selectedIds?.has(id));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sortOrder, deferredQuery]);

  function shareRows(): void {
    // Android rejects a share request while another is pending.
    if (!sharing.isPending) sharing.mutate(selectedRows.length > 0 ? selectedRows : visibleRows);
  }

  function finishDeletion(): void {
    setRowsToDelete(null);
    endSelection();
  }

  return (
    <TabPage
      title={qListText.title}
      caption={
        selectedIds
          ? qListText.formatSelection(selectedRows.length, sumTotals(selectedRows))
          : qListText.formatSummary(visibleRows.length, sumTotals(visibleRows))
      }
      accessory={
        <>
          {visibleRows.length > 0 && (
            <IconButton
              icon="share-outline"
              tone="accent"
              label={qListText.share}
              onPress={shareRows}
            />
          )}
          <Button
            variant="plain"
            size="small"
            label={selectedIds ? qListText.done : qListText.select}
            onPress={selectedIds ? endSelection : () => selectIds([])}
          />
        </>
      }
    >
      <View style={[layout.gutter, layout.tightStack, layout.listItem]}>
        <ListToolbar
          query={query}
          sortOrder={sortOrder}
          onQueryChange={setQuery}
          onSortOrderChange={setSortOrder}
        />
        <ListStatus rows={rows} />
      </View>
      <FlashList
        ref={listRef}
        data={visibleRows}
        keyExtractor={({ id }) => id}
        renderItem={({ item: row }) => (
          <SwipeableRow
            row={row}
            isSelected={selectedIds?.has(row.id)}
            onToggle={toggleId}
            onDeleteRequest={setRowsToDelete}
          />
        )}
        ListEmptyComponent={<NoMatches onShowAll={() => setQuery('')} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.gutter}
      />
      {selectedIds && (
        <SelectionFooter
          visibleRows={visibleRows}
          selectedCount={selectedRows.length}
          onSelect={selectIds}
          onDelete={() => setRowsToDelete(selectedRows)}
        />
      )}
      {rowsToDelete && (
        <DeleteItemsDialog
          rows={rowsToDelete}
          onDeleted={finishDeletion}
          onCancel={() => setRowsToDelete(null)}
        />
      )}
    </TabPage>
  );
}

export function QListScreen(): ReactNode {
  const rowsQuery = useQListRows();
  if (rowsQuery.data?.length && !rowsQuery.error) return <SavedList rows={rowsQuery.data} />;
  return (
    <TabPage title={qListText.title} caption={qListText.caption}>
      <QueryView query={rowsQuery}>
        {(rows) => (
          <PageScrollView>
            <ListStatus rows={rows} />
            <MessageView
              icon="bookmark-outline"
              title={qListText.emptyTitle}
              message={qListText.emptyMessage}
            >
              <Button label={commonText.browse} onPress={() => pushRoute(createLookupHref())} />
            </MessageView>
          </PageScrollView>
        )}
      </QueryView>
    </TabPage>
  );
}
