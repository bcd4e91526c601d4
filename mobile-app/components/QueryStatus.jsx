import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../context/KissmileContext.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Notice } from './Notice.jsx';
import { Skeleton } from './Skeleton.jsx';

/** Says that a query is loading, offline or failed: in place of its data, or above what is cached. */
export function QueryStatus({ query: { data, error, refetch } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (data !== undefined) {
    if (!isOnline) return <Notice icon={CloudOff} text={t('sync.offline')} />;
    return error && <Notice icon={CircleAlert} tone="warning" text={t('sync.outdated')} />;
  }
  if (!error) return <Skeleton />;

  const retry = { actionLabel: t('common.tryAgain'), onAction: () => refetch() };
  return isOnline ? (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={t('sync.failedTitle')}
      body={error.message}
      {...retry}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('sync.offlineTitle')}
      body={t('sync.offlineBody')}
      {...retry}
    />
  );
}
