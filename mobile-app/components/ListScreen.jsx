import { FlatList, StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { QueryStatus } from './QueryStatus.jsx';
import { Screen } from './Screen.jsx';
import { Skeleton } from './Skeleton.jsx';
import { TopBar } from './TopBar.jsx';

/**
 * A main screen over a paged query. `empty` shows only once the server has said so.
 * `actions` follow the title, `toolbar` is fixed below it, and `children` scroll above the items.
 */
export function ListScreen({
  title,
  actions,
  toolbar,
  query,
  items,
  renderItem,
  empty,
  children,
  ...screenProps
}) {
  const header = (
    <>
      <TopBar title={title}>{actions}</TopBar>
      {toolbar}
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <QueryStatus query={query} />
      {children}
    </View>
  );
  return (
    <Screen
      hasFloatingBar
      gap={GUTTER}
      header={header}
      onRefresh={query.refetch}
      scroller={FlatList}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
      }
      ListHeaderComponent={listHeader}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton /> : null}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: GUTTER },
});
