import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { EmptyState, QueryStatus, Screen, TopBar } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { NudgeButton } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { useRowDrag } from '../hooks/useRowDrag.js';
import { buildWishRows } from '../services/wishRows.js';
import { CategoryHeader } from './CategoryHeader.jsx';
import { WishRow } from './WishRow.jsx';

/** Has no pull-to-refresh, because on Android that gesture intercepts a downward drag. */
export function OpenWishList({ toolbar, query, items, tickedItems, onToggle, onEdit, onMove }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const rows = useMemo(() => {
    const itemsById = new Map([...items, ...tickedItems].map((item) => [item.id, item]));
    return buildWishRows([...itemsById.values()].sort((a, b) => a.order - b.order));
  }, [items, tickedItems]);
  const { listProps, isHandleTouched } = useRowDrag(rows);

  const renderRow = useCallback(
    ({ item: row }) =>
      row.item ? (
        <WishRow
          item={row.item}
          onToggle={onToggle}
          onEdit={onEdit}
          onMove={onMove}
          isHandleTouched={isHandleTouched}
        />
      ) : (
        <CategoryHeader category={row.category} openCount={row.openCount} />
      ),
    [onToggle, onEdit, onMove, isHandleTouched],
  );

  const header = (
    <>
      <TopBar title={t('navigation.WishList')} />
      {toolbar}
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <NudgeButton kind="heading_to_shop" />
      <QueryStatus query={query} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={ListChecks}
      title={t('wishList.empty')}
      body={t('wishList.emptyBody', { name })}
    />
  );

  return (
    <Screen
      hasFloatingBar
      gap={0}
      header={header}
      scroller={ReorderableList}
      keyboardDismissMode="on-drag"
      windowSize={5}
      testID="open-wish-list"
      renderItem={renderRow}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={query.data ? emptyState : null}
      ListFooterComponent={<View style={styles.undoBarSpace} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
  undoBarSpace: { height: spacing.xl },
});
