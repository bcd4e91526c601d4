import { useAccount } from '../../../context/AccountContext.jsx';
import { useQueueing } from '../../../hooks/useQueueing.js';
import { useMe } from '../../profile/index.js';
import { takeStep } from '../services/index.js';

export function useTakeStep(task) {
  const account = useAccount();
  const { user } = useMe();
  const queue = useQueueing();
  return (step) => queue(() => takeStep(account, task, user.id, step));
}
