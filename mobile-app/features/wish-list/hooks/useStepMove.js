import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { createWishUpdateWrite } from '../services/index.js';
import { getStepMoveChanges } from '../services/wishRows.js';
import { useQueueWishWrite } from './useQueueWishWrite.js';

/** Returns `moveItem(item, offset)`. Its identity is stable, so that memoised rows do not render. */
export function useStepMove(openItems) {
  const { t } = useTranslation();
  const queueWrite = useQueueWishWrite();
  const openItemsRef = useRef(openItems);
  useLayoutEffect(() => {
    openItemsRef.current = openItems;
  }, [openItems]);

  return useCallback(
    async (item, offset) => {
      const changes = getStepMoveChanges(openItemsRef.current, item, offset);
      if (!changes) return AccessibilityInfo.announceForAccessibility(t('wishList.cannotMove'));
      const previous = openItemsRef.current.find(({ id }) => id === changes.afterId);
      if (!(await queueWrite(createWishUpdateWrite(item, changes)))) return;
      AccessibilityInfo.announceForAccessibility(
        previous ? t('wishList.movedBelow', { text: previous.text }) : t('wishList.movedToTop'),
      );
    },
    [queueWrite, t],
  );
}
