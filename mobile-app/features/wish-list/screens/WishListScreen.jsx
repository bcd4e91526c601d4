import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../components/index.js';
import { DoneWishList } from '../components/DoneWishList.jsx';
import { OpenWishList } from '../components/OpenWishList.jsx';
import { UndoBar } from '../components/UndoBar.jsx';
import { WishComposer } from '../components/WishComposer.jsx';
import { WishItemSheet } from '../components/WishItemSheet.jsx';
import { WishReadMarker } from '../components/WishReadMarker.jsx';
import { useStepMove } from '../hooks/useStepMove.js';
import { useWishItems } from '../hooks/useWishItems.js';
import { useWishTicks } from '../hooks/useWishTicks.js';

/** Route params: `filter` ('open' or 'done'), and `shouldFocusInput` for the add field. */
export function WishListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'open';
  const { openQuery, doneQuery, openItems, doneItems } = useWishItems();
  const { tickedItems, undoItem, toggleItem } = useWishTicks();
  const moveItem = useStepMove(openItems);
  const [selectedItem, setSelectedItem] = useState(null);
  // Falls back to the snapshot, so that the sheet stays open if the partner deletes the item.
  const editedItem =
    [...openItems, ...doneItems].find(({ id }) => id === selectedItem?.id) ?? selectedItem;

  const toolbar = (
    <>
      <Tabs
        labels={{ open: t('wishList.open'), done: t('wishList.done') }}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      {filter === 'open' && <WishComposer openItems={openItems} />}
    </>
  );
  const listProps = { toolbar, onToggle: toggleItem, onEdit: setSelectedItem };

  return (
    <>
      {filter === 'open' ? (
        <OpenWishList
          query={openQuery}
          items={openItems}
          tickedItems={tickedItems}
          onMove={moveItem}
          {...listProps}
        />
      ) : (
        <DoneWishList query={doneQuery} items={doneItems} {...listProps} />
      )}
      <WishReadMarker filter={filter} />
      {undoItem && <UndoBar item={undoItem} onUndo={() => toggleItem(undoItem)} />}
      {editedItem && (
        <WishItemSheet
          item={editedItem}
          openItems={openItems}
          onMove={moveItem}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}
