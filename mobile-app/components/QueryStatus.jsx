import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../context/KissmileContext.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Notice } from './Notice.jsx';
import { Skeleton } from './Skeleton.jsx';

/**
 * Says that a query is loading, offline or failed: in place of its data, or above what is cached.
 * `relatedError` is the error of another query whose data the screen shows too.
 */
export function QueryStatus({ query: { data, error, refetch }, relatedError }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (data !== undefined) {
    if (!isOnline) return <Notice icon={CloudOff} text={t('sync.offline')} />;
    return (
      (error || relatedError) && (
        <Notice icon={CircleAlert} tone="warning" text={t('sync.outdated')} />
      )
    );
  }
  if (!error) return <Skeleton />;

  const retry = { actionLabel: t('common.tryAgain'), onAction: () => refetch() };
  // `isOnline` follows the latest call of any kind, and `status` is null if this one had no answer.
  return error.status !== null ? (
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
