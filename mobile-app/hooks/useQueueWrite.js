import { useAccount } from '../context/AccountContext.jsx';
import { useQueueing } from './useQueueing.js';

/** Like `useQueueing`, for a tap that queues exactly one `write`. */
export function useQueueWrite() {
  const { outbox } = useAccount();
  const queue = useQueueing();
  return (write, confirmation) => queue(() => outbox.add(write), confirmation);
}
