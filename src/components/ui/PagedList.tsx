import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';
import { ListCell } from './ListCell';
import { Notice } from './Notice';
import { getVisibleData, QueryView, type QueryState } from './QueryView';
import { Column } from './Stack';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

export interface PagedListQuery<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType' | 'extraData'> {
  query: PagedListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: StatusMessageProps;
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A list of cards with its loading, empty and error states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      {...listProps}
      {...pullToRefresh}
      data={getVisibleData(query)}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={
        <Column gap="md" style={header ? styles.header : styles.emptyHeader}>
          {header}
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => <StatusMessage {...empty} />}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator />}
          {query.isFetchNextPageError && (
            <Notice tone="error" message="Couldn’t load more." action={{ label: 'Retry', onPress: loadNextPage }} />
          )}
        </View>
      }
    />
  );
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  emptyHeader: { height: spacing.xs },
  footer: { paddingVertical: spacing.md },
  gap: { height: spacing.md },
});
