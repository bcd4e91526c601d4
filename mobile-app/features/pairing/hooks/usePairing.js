import { MINUTE_MS } from '@kissmile/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../context/AccountContext.jsx';
import { ME_KEY } from '../../profile/services/index.js';

export function useInvite() {
  const { api } = useAccount();
  // The server repeats a code until it expires, so asking again renews it just in time.
  return useQuery({
    queryKey: ['invite'],
    queryFn: () => api.post('/pair/invite'),
    refetchInterval: MINUTE_MS,
  });
}

export function usePair() {
  const { api, cache } = useAccount();
  return useMutation({
    mutationFn: (code) => api.post('/pair', { code }),
    onSuccess: (me) => cache.put(ME_KEY, me),
  });
}
