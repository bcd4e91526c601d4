import { FlatList } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { QueryStatus } from './QueryStatus.jsx';
import { Screen } from './Screen.jsx';
import { Skeleton } from './Skeleton.jsx';
import { TopBar } from './TopBar.jsx';

/** A main screen over a paged query. `empty` shows only once the server has said so. */
export function ListScreen({ title, query, items, renderItem, empty }) {
  return (
    <Screen
      hasFloatingBar
      gap={GUTTER}
      header={<TopBar title={title} />}
      onRefresh={query.refetch}
      scroller={FlatList}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      }
      ListHeaderComponent={<QueryStatus query={query} />}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton /> : null}
    />
  );
}
