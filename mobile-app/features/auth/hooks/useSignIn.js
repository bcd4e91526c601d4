import { useMutation, useQuery } from '@tanstack/react-query';
import { useKissmile } from '../../../context/KissmileContext.jsx';

/** 'phone' is among them only once the server has said that it can send texts. */
export function useChannels() {
  const { publicApi } = useKissmile();
  const { data } = useQuery({
    queryKey: ['channels'],
    queryFn: () => publicApi.get('/auth/channels'),
  });
  return data?.channels ?? ['email'];
}

export function useSendCode() {
  const { publicApi } = useKissmile();
  return useMutation({ mutationFn: (address) => publicApi.post('/auth/code', address) });
}
