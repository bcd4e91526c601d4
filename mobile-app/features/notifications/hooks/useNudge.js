import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useMe } from '../../profile/index.js';

/** A nudge makes sense only now, so it is sent at once or not at all. */
export function useNudge(kind, taskId) {
  const { t } = useTranslation();
  const { snackbar, haptics } = useDevice();
  const { pushGateway } = useAccount();
  const { partner, partnerName } = useMe();
  const label = t(`nudges.${kind}`);
  const { mutate, isPending } = useMutation({
    mutationFn: () => pushGateway.send(partner.id, { kind, taskId }),
    onSuccess() {
      haptics.success();
      snackbar.show(t('nudges.sent', { label, name: partnerName }));
    },
    onError: ({ message }) => snackbar.show(t('nudges.notSent', { reason: message })),
  });
  return { label, isPending, send: () => mutate() };
}
