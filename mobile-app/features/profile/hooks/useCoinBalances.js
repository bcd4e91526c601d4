import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../context/AccountContext.jsx';
import { meQuery } from '../services/index.js';

const selectBalances = ({ user, partner }) => ({
  ownBalance: user.coinBalance,
  partnerBalance: partner?.coinBalance,
});

/** The server's balances, which `useMe` omits. Both are undefined once the account has closed. */
export function useCoinBalances() {
  const query = { ...meQuery(useAccount().api), select: selectBalances, refetchOnMount: false };
  return useQuery(query).data ?? {};
}
