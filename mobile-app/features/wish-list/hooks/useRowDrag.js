import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing, TOUCH_TARGET } from '../../../constants/theme.js';
import { createWishUpdateWrite } from '../services/index.js';
import { getDropChanges } from '../services/wishRows.js';
import { useQueueWishWrite } from './useQueueWishWrite.js';

const HANDLE_COLUMN_WIDTH = TOUCH_TARGET + spacing.lg;

/** Returns the `ReorderableList` props that display `liveRows` and save a drop. */
export function useRowDrag(liveRows) {
  const queueWrite = useQueueWishWrite();
  const [isDragging, setIsDragging] = useState(false);
  // The list reports a drop by index, so the partner's changes must wait until the drag ends.
  const [rows, setRows] = useState(liveRows);
  if (!isDragging && rows !== liveRows) setRows(liveRows);

  // Limited to the handles, so that it does not compete with the drawer's swipe.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH }),
    [],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const onDragEnd = useCallback(({ from, to }) => {
    'worklet';
    // `onReorder` is called only if the index changed.
    if (from === to) scheduleOnRN(setIsDragging, false);
  }, []);

  async function onReorder({ from, to }) {
    const reorderedRows = reorderItems(rows, from, to);
    setRows(reorderedRows);
    await queueWrite(createWishUpdateWrite(rows[from].item, getDropChanges(reorderedRows, to)));
    setIsDragging(false);
  }

  return { data: rows, panGesture, onDragStart, onDragEnd, onReorder };
}
