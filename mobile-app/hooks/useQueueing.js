import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../context/AccountContext.jsx';
import { useDevice, useIsOnline } from '../context/KissmileContext.jsx';

/** Whether a write made now would have to wait. */
export function useIsDelayed() {
  const isOnline = useIsOnline();
  return useOutbox((state) => state.isStalled) || !isOnline;
}

/**
 * Returns a function that runs `addToOutbox` for a tap and resolves to whether it was stored.
 * It ignores a double tap, and tells the person if the write must wait or could not be stored.
 */
export function useQueueing() {
  const { t } = useTranslation();
  const { snackbar, haptics } = useDevice();
  const isDelayed = useIsDelayed();
  const isBusy = useRef(false);

  return async function queue(addToOutbox, confirmation) {
    if (isBusy.current) return false;
    isBusy.current = true;
    try {
      await addToOutbox();
    } catch {
      snackbar.show(t('sync.notStored'));
      return false;
    } finally {
      isBusy.current = false;
    }
    haptics.tap();
    const message = isDelayed ? t('sync.willSend') : confirmation;
    if (message) snackbar.show(message);
    return true;
  };
}
