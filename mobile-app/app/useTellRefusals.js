import { useAccount, useOutbox } from '../context/AccountContext.jsx';
import { useDevice } from '../context/KissmileContext.jsx';
import { useWhenPresent } from '../hooks/useWhenPresent.js';

/** Says why the server refused a write, as soon as the person is there to see it. */
export function useTellRefusals() {
  const { snackbar } = useDevice();
  const { outbox } = useAccount();
  const untold = useOutbox(({ refused }) => refused.find(({ isTold }) => !isTold));

  useWhenPresent(untold, () => {
    snackbar.show(untold.refusal.message);
    outbox.markTold(untold.id);
  });
}
