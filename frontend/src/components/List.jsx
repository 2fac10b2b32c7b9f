import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { space } from '../styles/theme';
import { Column } from './Layout';
import { EmptyState, Loaded, Skeleton } from './States';

const CONTENT = { padding: space.lg, paddingBottom: space.xxl + space.lg };
const Gap = () => <View style={{ height: space.md }} />;
const idOf = ({ id }) => id;

/**
 * A long list for a `<Screen scroll={false}>`, with its loading, empty and error states and further pages.
 * `items` defaults to the query's data, and `empty` holds EmptyState's props.
 */
export function List({ query, items = query.data, renderItem, empty, header, ...props }) {
  return (
    <FlashList
      data={query.error?.status === 404 ? [] : items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={idOf}
      contentContainerStyle={CONTENT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <Column style={{ marginBottom: space.md }}>{header}</Column>}
      ListEmptyComponent={<Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton rows={1} /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
