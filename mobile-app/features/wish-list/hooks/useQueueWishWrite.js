import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';

/**
 * Returns a function that stores a write and resolves to whether that succeeded. Unlike
 * `useQueueing`, it accepts overlapping calls, and shows no snackbar for a delayed write, because
 * a snackbar closes the keyboard. Rows show their own unsent state.
 */
export function useQueueWishWrite() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { snackbar } = useDevice();
  return useCallback(
    async (write) => {
      try {
        await outbox.add(write);
        return true;
      } catch {
        snackbar.show(t('sync.notStored'));
        return false;
      }
    },
    [outbox, snackbar, t],
  );
}
