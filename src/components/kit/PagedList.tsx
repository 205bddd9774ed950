import { type ReactElement, useMemo } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import type { Page } from '../../../protocol/fields';
import { ErrorBanner } from './Banner';
import {
  EmptyState,
  type EmptyStateProps,
  Loading,
  NotYetLoaded,
} from './States';

/** What an infinite query's hook returns. */
export type PagedQuery<Item> = {
  data?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type Props<Item> = Pick<
  FlatListProps<Item>,
  'extraData' | 'ListHeaderComponent'
> & {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyStateProps;
};

/** A virtualised list that loads pages as it scrolls, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  keyOf,
  renderRow,
  empty,
  ...props
}: Props<Item>): ReactElement {
  const { data, error, isFetching } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const failure = isFetching ? undefined : error;

  if (!items) {
    return <NotYetLoaded error={failure} onRetry={query.refetch} />;
  }
  return (
    <View style={styles.list}>
      <ErrorBanner error={failure} onRetry={query.refetch} />
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={16}
        // So that a keyboard can scroll rows that hold no button.
        tabIndex={0}
        windowSize={7}
        onEndReached={() =>
          query.hasNextPage && !isFetching && query.fetchNextPage()
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={<EmptyState {...empty} />}
        ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
