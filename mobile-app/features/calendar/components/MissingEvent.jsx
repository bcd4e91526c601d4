import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Screen, TopBar } from '../../../components/index.js';

/** For an event that is not in the cache. Only a successful fetch proves that it was deleted. */
export function MissingEvent({ query: { isFetching, error, refetch } }) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar goesBack title={t('navigation.Calendar')} />}>
      {isFetching || error ? (
        <QueryStatus query={{ error, refetch }} />
      ) : (
        <EmptyState icon={CalendarX} tone="neutral" title={t('event.missing')} />
      )}
    </Screen>
  );
}
