import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { SalesQuery } from '../../hooks/use-market';
import { commonText } from '../../i18n/common';
import { getErrorMessage } from '../../lib/errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PageScrollView } from '../ui/Page';
import { LoadingView, QueryView } from '../ui/QueryView';
import { SaleRow } from './SaleRow';

/** In screen heights from the end of the list. */
const PREFETCH_DISTANCE = 2;

interface SaleListProps {
  salesQuery: SalesQuery;
  /** The screen's other request. It loads, fails and is repeated together with the first page. */
  relatedQuery: { data: unknown; error: Error | null; refetch: () => Promise<unknown> };
  header?: ReactElement;
  emptyState: ReactNode;
}

/** A page that fails to load leaves the earlier pages on the screen. */
function NextPageStatus({ salesQuery }: Pick<SaleListProps, 'salesQuery'>): ReactNode {
  if (salesQuery.isFetchingNextPage) return <LoadingView />;
  if (!salesQuery.isFetchNextPageError) return null;
  return (
    <Notice tone="caution" message={getErrorMessage(salesQuery.error)}>
      <Button
        variant="plain"
        size="small"
        label={commonText.retry}
        onPress={salesQuery.fetchNextPage}
      />
    </Notice>
  );
}

export function SaleList({
  salesQuery,
  relatedQuery,
  header,
  emptyState,
}: SaleListProps): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const firstPageQuery = {
    data: relatedQuery.data === undefined ? undefined : salesQuery.data,
    error: relatedQuery.error ?? (salesQuery.isFetchNextPageError ? null : salesQuery.error),
    refetch: () => Promise.all([salesQuery.refetch(), relatedQuery.refetch()]),
  };

  async function refreshSales(): Promise<void> {
    setIsRefreshing(true);
    await firstPageQuery.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    const { hasNextPage, isFetching, isError } = salesQuery;
    if (hasNextPage && !isFetching && !isError) void salesQuery.fetchNextPage();
  }

  return (
    <QueryView query={firstPageQuery}>
      {(sales) =>
        sales.length === 0 ? (
          <PageScrollView>{emptyState}</PageScrollView>
        ) : (
          <FlashList
            testID="sale-list"
            data={sales}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SaleRow sale={item} />}
            ListHeaderComponent={header}
            ListFooterComponent={<NextPageStatus salesQuery={salesQuery} />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={PREFETCH_DISTANCE}
            refreshing={isRefreshing}
            onRefresh={refreshSales}
            // By default, newer sales from a refresh would be inserted above the visible rows.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md, paddingTop: SPACE.xs },
});
