import { addCalendarDays, continuesPeriod, countDaysBetween } from '@kissmile/core';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, DoubleTapGuard, MediaRow, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useMe } from '../../profile/index.js';
import { createLogDayWrite } from '../services/index.js';
import { CycleRing } from './CycleRing.jsx';

// For how many days after the last flow day "Still going" is offered.
const MAX_CONTINUATION_GAP_DAYS = 2;

/** Returns the name of the one-tap action that logs flow for `today`, or null if none fits. */
function getQuickAction(lastPeriod, today) {
  if (!lastPeriod || !continuesPeriod(lastPeriod, today)) return 'start';
  const gapDays = countDaysBetween(lastPeriod.end, today);
  return gapDays > 0 && gapDays <= MAX_CONTINUATION_GAP_DAYS ? 'continue' : null;
}

export function ForecastBanner({ log, onOpenDay }) {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const { ownerId, periods, today } = log;
  const lastPeriod = periods.at(-1);
  const quickAction = getQuickAction(lastPeriod, today);

  function logFlowToday() {
    const write = createLogDayWrite(me, { ownerId, date: today }, { flow: 'medium' });
    queueWrite(write, t('cycle.flowLogged'));
  }

  return (
    <Card tone="danger">
      {lastPeriod ? (
        <Forecast log={log} />
      ) : (
        <View>
          <Text variant="heading">{t('cycle.empty')}</Text>
          <Text variant="small" tone="soft">
            {log.canLog
              ? t('cycle.emptyBody')
              : t('cycle.emptyPartnerBody', { name: me.partnerName })}
          </Text>
        </View>
      )}
      {log.canLog && (
        <DoubleTapGuard stage={Boolean(quickAction)}>
          <Row wraps gap={spacing.sm}>
            {quickAction && (
              <Button
                small
                icon={Droplet}
                title={t(`cycle.quickActions.${quickAction}`)}
                onPress={logFlowToday}
                style={styles.action}
              />
            )}
            <Button
              small
              variant="raised"
              icon={Pencil}
              title={t('cycle.logToday')}
              onPress={() => onOpenDay(today)}
              style={styles.action}
            />
          </Row>
        </DoubleTapGuard>
      )}
    </Card>
  );
}

function Forecast({ log: { forecast, periods, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nextStart, marginDays, cycleLength } = forecast;
  const daysLeft = countDaysBetween(today, nextStart);
  const formatOffsetDate = (offset) => format.shortDayAndMonth(addCalendarDays(nextStart, offset));

  return (
    <MediaRow
      accessible
      trailing={
        <CycleRing
          dayNumber={Math.max(1, countDaysBetween(periods.at(-1).start, today) + 1)}
          cycleLength={cycleLength}
        />
      }
    >
      <Text variant="label" tone="soft">
        {t('cycle.nextPeriod')}
      </Text>
      <Text variant="title">{format.dayAndMonth(nextStart)}</Text>
      <Text variant="strong" tone="danger">
        {daysLeft < 0
          ? t('cycle.daysLate', { count: -daysLeft })
          : t('calendar.inDays', { count: daysLeft })}
      </Text>
      <Text variant="small" tone="soft">
        {daysLeft < -marginDays
          ? t('cycle.overdueHint')
          : t('cycle.likelyRange', {
              from: formatOffsetDate(-marginDays),
              to: formatOffsetDate(marginDays),
            })}
      </Text>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
