import { useRef } from 'react';
import { useAccount, useOutbox } from '../context/AccountContext.jsx';
import { useDevice } from '../context/KissmileContext.jsx';
import { useWhenPresent } from '../hooks/useWhenPresent.js';

// A whole ride queued offline may be refused step by step, all for one reason.
const SAME_NEWS_MS = 5000;

/** Says why the server refused a write, as soon as the person is there to see it. */
export function useTellRefusals() {
  const { snackbar } = useDevice();
  const { outbox } = useAccount();
  const untold = useOutbox(({ refused }) => refused.find(({ isTold }) => !isTold));
  const lastTold = useRef({});

  useWhenPresent(untold, () => {
    const { message } = untold.refusal;
    if (message !== lastTold.current.message || Date.now() > lastTold.current.until)
      snackbar.show(message);
    lastTold.current = { message, until: Date.now() + SAME_NEWS_MS };
    outbox.markTold(untold.id);
  });
}
