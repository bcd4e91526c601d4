import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { reloadCache } from '../services/index.js';

/** Recovers from a malformed cached row, which would otherwise throw again at every launch. */
export function ReloadButton({ onReloaded }) {
  const { t } = useTranslation();
  const account = useAccount();
  const mutation = useMutation({ mutationFn: () => reloadCache(account), onSuccess: onReloaded });
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="soft"
        icon={RefreshCw}
        title={t('recovery.reload')}
        busy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}
