import { addCalendarDays, countDaysBetween } from '@kissmile/core';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, DoubleTapGuard, MediaRow, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { formatDaysUntil } from '../../calendar/index.js';
import { useMe } from '../../profile/index.js';
import { createLogDayWrite } from '../services/index.js';
import { getQuickAction } from '../services/periodProgress.js';
import { CycleRing } from './CycleRing.jsx';

export function ForecastBanner({ log, onOpenDay }) {
  const { t } = useTranslation();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const { ownerId, periods, today } = log;
  const lastPeriod = periods.at(-1);
  const quickAction = getQuickAction(log);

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

function Forecast({ log }) {
  const { forecast, periods, currentPeriod, today } = log;
  const dayNumber = Math.max(1, countDaysBetween(periods.at(-1).start, today) + 1);
  return (
    <MediaRow
      accessible
      trailing={<CycleRing dayNumber={dayNumber} cycleLength={forecast.cycleLength} />}
    >
      {currentPeriod ? (
        <CurrentPeriodText log={log} dayNumber={dayNumber} />
      ) : (
        <NextPeriodText log={log} />
      )}
    </MediaRow>
  );
}

function CurrentPeriodText({ log: { forecast, currentPeriod, today }, dayNumber }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { expectedEnd } = currentPeriod;

  return (
    <>
      <Text variant="title">{t('cycle.periodDay', { dayNumber })}</Text>
      {expectedEnd > today && (
        <Text variant="strong" tone="danger">
          {t('cycle.likelyUntil', { date: format.shortDayAndMonth(expectedEnd) })}
        </Text>
      )}
      <Row wraps style={styles.nextPeriod}>
        <Text variant="small" tone="soft">
          {t('cycle.nextPeriod')}
        </Text>
        <Text variant="label">{format.dayAndMonth(forecast.nextStart)}</Text>
      </Row>
    </>
  );
}

function NextPeriodText({ log: { forecast, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nextStart, marginDays } = forecast;
  const daysLeft = countDaysBetween(today, nextStart);
  const formatOffsetDate = (offset) => format.shortDayAndMonth(addCalendarDays(nextStart, offset));

  return (
    <>
      <Text variant="label" tone="soft">
        {t('cycle.nextPeriod')}
      </Text>
      <Text variant="title">{format.dayAndMonth(nextStart)}</Text>
      <Text variant="strong" tone="danger">
        {daysLeft < 0 ? t('cycle.daysLate', { count: -daysLeft }) : formatDaysUntil(t, daysLeft)}
      </Text>
      <Text variant="small" tone="soft">
        {daysLeft < -marginDays
          ? t('cycle.overdueHint')
          : t('cycle.likelyRange', {
              from: formatOffsetDate(-marginDays),
              to: formatOffsetDate(marginDays),
            })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  nextPeriod: { rowGap: 0, columnGap: spacing.xs, marginTop: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
