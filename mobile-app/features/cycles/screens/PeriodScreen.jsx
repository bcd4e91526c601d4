import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Screen, Tabs, TopBar } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { NotificationReadMarker } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { CycleLogView } from '../components/CycleLogView.jsx';
import { useCycleLogs } from '../hooks/useCycleLogs.js';
import { useViewingState } from '../hooks/useViewingState.js';

/** `route.params.ownerId` says whose log is shown. */
export function PeriodScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { user, partner, partnerName: name } = useMe();
  const { ownLog, partnerLog } = useCycleLogs();
  const viewingState = useViewingState();

  const expectsPartnerLog = user.proxyMode || (user.gender === 'male' && partner.gender !== 'male');
  const offersPartnerLog = expectsPartnerLog || (partnerLog.canView && partnerLog.days.length > 0);
  const prefersOwnLog = ownLog.days.length > 0 || user.gender === 'female';
  const ownerId = route.params?.ownerId ?? (prefersOwnLog ? user.id : partner.id);
  const log = offersPartnerLog && ownerId === partner.id ? partnerLog : ownLog;

  function getAudienceText() {
    if (!log.canView) return t('cycle.visibleToPartner', { name });
    return t(
      log.isOwn && viewingState === 'private' ? 'cycle.visibleToSelf' : 'cycle.visibleToBoth',
      { name },
    );
  }

  const header = (
    <>
      <TopBar title={t('navigation.Period')} overline={getAudienceText()} />
      {offersPartnerLog && (
        <Tabs
          labels={{ [user.id]: t('cycle.ownLog'), [partner.id]: t('cycle.partnerLog', { name }) }}
          value={log.ownerId}
          onChange={(chosenId) => navigation.setParams({ ownerId: chosenId })}
        />
      )}
    </>
  );

  return (
    <Screen hasFloatingBar header={header} onRefresh={sync}>
      {log.canView ? (
        <>
          <QueryStatus query={log.query} />
          {log.query.data && <CycleLogView key={log.ownerId} log={log} />}
        </>
      ) : (
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t('cycle.private', { name })}
          body={t('cycle.privateBody', { name })}
        />
      )}
      <NotificationReadMarker
        isShown={({ kind, refId }) => kind === 'cycle_reminder' && refId === log.ownerId}
      />
    </Screen>
  );
}
