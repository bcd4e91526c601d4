import { useQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { useCoinBalances, useMe } from '../../profile/index.js';
import {
  applyUnsentCouponWrites,
  applyUnsentRedemptionWrites,
  createCouponsQuery,
  createOwedQuery,
} from '../services/index.js';

export function useCoupons() {
  const query = useQuery(createCouponsQuery(useAccount().api));
  return {
    query,
    coupons: applyUnsentCouponWrites(query.data ?? [], useWaitingWritesOfKind('coupon.')),
  };
}

/** Returns `{ owed, balance }`, counting this phone's unsent redemptions. */
export function useRedemptions() {
  const { data: redemptions = [] } = useQuery(createOwedQuery(useAccount().api));
  return applyUnsentRedemptionWrites(
    redemptions,
    { id: useMe().user.id, coinBalance: useCoinBalances().ownBalance },
    useWaitingWritesOfKind('redemption.'),
  );
}
