import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { FLOATING_BAR_SPACE, spacing, TOUCH_TARGET } from '../../../constants/theme.js';
import { createWishUpdateWrite } from '../services/index.js';
import { getDropChanges } from '../services/wishRows.js';
import { useQueueWishWrite } from './useQueueWishWrite.js';

const HANDLE_COLUMN_WIDTH = TOUCH_TARGET + spacing.lg;
const DRAGGED_ROW_STYLE = { opacity: 0.95, transform: [{ translateX: -spacing.sm }] };
const AUTOSCROLL_OFFSET = { end: FLOATING_BAR_SPACE };
// The list calls `onReorder` after its 200 ms drop animation. It omits both if the row is released
// exactly on its new offset, so such a drop is saved after this timeout.
const REORDER_TIMEOUT_MS = 600;

/**
 * Returns `listProps`, with which a `ReorderableList` displays `liveRows` and saves a drop, and
 * `isHandleTouched`, a shared value that is true while a finger is on the column of handles.
 */
export function useRowDrag(liveRows) {
  const queueWrite = useQueueWishWrite();
  const isHandleTouched = useSharedValue(false);
  const [isDragging, setIsDragging] = useState(false);
  const [unsavedDrop, setUnsavedDrop] = useState(null);
  // Part of each row's key. Cells keep their drag translation until they are remounted.
  const [keyVersion, setKeyVersion] = useState(0);
  // The list reports a drop by index, so the partner's changes must wait until the drag ends.
  const [rows, setRows] = useState(liveRows);
  if (!isDragging && rows !== liveRows) setRows(liveRows);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        // Limited to the handles, so that it does not compete with the drawer's swipe.
        .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
        .onTouchesDown(() => isHandleTouched.set(true))
        .onTouchesUp(() => isHandleTouched.set(false))
        .onTouchesCancelled(() => isHandleTouched.set(false)),
    [isHandleTouched],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const onDragEnd = useCallback(({ from, to }) => {
    'worklet';
    if (from === to) scheduleOnRN(setIsDragging, false);
    else scheduleOnRN(setUnsavedDrop, { from, to });
  }, []);

  async function saveDrop({ from, to }) {
    const reorderedRows = reorderItems(rows, from, to);
    setUnsavedDrop(null);
    setRows(reorderedRows);
    await queueWrite(createWishUpdateWrite(rows[from].item, getDropChanges(reorderedRows, to)));
    setIsDragging(false);
  }

  const saveUnreportedDrop = useEffectEvent(() => {
    setKeyVersion(keyVersion + 1);
    saveDrop(unsavedDrop);
  });
  useEffect(() => {
    if (!unsavedDrop) return;
    const timer = setTimeout(() => saveUnreportedDrop(), REORDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [unsavedDrop]);

  const listProps = {
    data: rows,
    keyExtractor: ({ id }) => `${id}/${keyVersion}`,
    autoscrollThresholdOffset: AUTOSCROLL_OFFSET,
    cellAnimations: DRAGGED_ROW_STYLE,
    panGesture,
    onDragStart,
    onDragEnd,
    onReorder: saveDrop,
  };
  return { listProps, isHandleTouched };
}
