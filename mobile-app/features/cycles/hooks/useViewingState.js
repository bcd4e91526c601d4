import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useMe } from '../../profile/index.js';
import { meQuery } from '../../profile/services/index.js';

/**
 * Returns who can see the user's own log: 'shared', 'proxy' if the partner can also log, 'private',
 * or 'pending' if the user has turned viewing off but the server has not confirmed that yet.
 */
export function useViewingState() {
  const { user, partner } = useMe();
  const savedUser = useQuery(meQuery(useAccount().api)).data?.user;
  if (user.partnerCanViewCycle) return partner.proxyMode ? 'proxy' : 'shared';
  return savedUser?.partnerCanViewCycle === false ? 'private' : 'pending';
}
