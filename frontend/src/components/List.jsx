import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { space } from '../styles/theme';
import { Column } from './Layout';
import { EmptyState, Loaded, Skeleton } from './States';

const CONTENT = { padding: space.lg, paddingBottom: space.xxl + space.lg };
const Gap = () => <View style={{ height: space.md }} />;

// A FlashList that has been emptied can stay blank when rows return, so the empty state is a row of its own.
const NOTHING = [{ id: 'nothing' }];

const idOf = ({ id }) => id;

/** FlashList reports its end once. If a refetch is under way then, or cancels the page, the page follows it. */
function useNextPage({ hasNextPage, isFetching, isError, fetchNextPage }, count) {
  const [end, setEnd] = useState(null);
  const due = hasNextPage && !isFetching && !isError && end === count;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);
  return () => (isError && hasNextPage && !isFetching ? fetchNextPage() : setEnd(count));
}

/**
 * A long list for a `<Screen scroll={false}>`, with its loading, empty and error states and further pages.
 * `items` defaults to the query's data, and `empty` holds EmptyState's props.
 */
export function List({
  query,
  items = query.data,
  renderItem,
  empty,
  header,
  keyExtractor = idOf,
  ...props
}) {
  const hasRows = items?.length > 0 && query.error?.status !== 404;
  const onEndReached = useNextPage(query, items?.length);
  const nothing = <Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>;
  return (
    <FlashList
      data={hasRows ? items : NOTHING}
      renderItem={({ item, index }) => (hasRows ? renderItem(item, index) : nothing)}
      keyExtractor={hasRows ? keyExtractor : idOf}
      contentContainerStyle={CONTENT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <Column style={{ marginBottom: space.md }}>{header}</Column>}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton rows={1} /> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
