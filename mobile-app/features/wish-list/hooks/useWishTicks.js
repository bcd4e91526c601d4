import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useMe } from '../../profile/index.js';
import { createWishDoneWrite } from '../services/index.js';
import { useQueueWishWrite } from './useQueueWishWrite.js';

// Ticked rows stay in the open list until this long after the last tick, so that the next row
// does not move under a finger that is about to tap it.
const ROW_REMOVAL_DELAY_MS = 1200;
const UNDO_TIMEOUT_MS = 8000;

/** Ticks and reopens items. `tickedItems` are still shown as rows; `undoItem` can be reopened. */
export function useWishTicks() {
  const userId = useMe().user.id;
  const { haptics } = useDevice();
  const queueWrite = useQueueWishWrite();
  const [tickedItems, setTickedItems] = useState([]);
  const [undoItem, setUndoItem] = useState(null);

  useEffect(() => {
    if (tickedItems.length === 0) return;
    const timer = setTimeout(() => setTickedItems([]), ROW_REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [tickedItems]);

  useEffect(() => {
    if (!undoItem) return;
    const timer = setTimeout(() => setUndoItem(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [undoItem]);

  const toggleItem = useCallback(
    async (item) => {
      function showTick(tickedItem) {
        setUndoItem(tickedItem);
        setTickedItems((items) => {
          const otherItems = items.filter(({ id }) => id !== item.id);
          return tickedItem ? [...otherItems, tickedItem] : otherItems;
        });
      }

      haptics.tap();
      // The keyboard would cover the Undo button.
      Keyboard.dismiss();
      if (!item.done) showTick({ ...item, done: true, doneBy: userId });
      const isStored = await queueWrite(createWishDoneWrite(item, userId, !item.done));
      const isOpenNow = item.done ? isStored : !isStored;
      if (isOpenNow) showTick(null);
    },
    [haptics, queueWrite, userId],
  );

  return { tickedItems, undoItem, toggleItem };
}
