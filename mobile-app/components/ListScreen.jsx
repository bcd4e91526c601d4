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
  relatedError,
  items,
  renderItem,
  empty,
  children,
  ...screenProps
}) {
  function loadNextPage() {
    // Each change of the footer calls `onEndReached` again, which would repeat a failed call at once.
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Skeleton />;
    if (!query.isFetchNextPageError) return null;
    return <QueryStatus query={{ error: query.error, refetch: query.fetchNextPage }} />;
  }

  const header = (
    <>
      <TopBar title={title}>{actions}</TopBar>
      {toolbar}
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <QueryStatus query={query} relatedError={relatedError} />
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
      // The defaults, 10 rows and then 21 screens, mount many rows that are not in view.
      initialNumToRender={6}
      windowSize={5}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={renderFooter()}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: GUTTER },
});
