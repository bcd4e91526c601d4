import { addCalendarDays, findSuspectedMissedPeriod, findSuspectedSpotting } from '@kissmile/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard, Notice, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueing } from '../../../hooks/useQueueing.js';
import { useMe } from '../../profile/index.js';
import { createLogDayWrite, createReviewWrite } from '../services/index.js';
import { findIncompletePeriod } from '../services/periodProgress.js';

/** Asks about one entry that may distort the forecast, if there is any. */
export function CycleQuestion({ log }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { periods, ownerId, today } = log;
  // The other questions are answered with reviews, which the server accepts only from the owner.
  if (!log.isOwn) return <PeriodLengthQuestion log={log} />;

  const period = findSuspectedSpotting(periods);
  // Flow that was logged today may yet turn out to be a period.
  if (period && period.end < today) {
    const spottingWrites = period.flowDays.map((day) =>
      createLogDayWrite(
        me,
        { ...day, ownerId },
        { flow: 'none', symptoms: [...day.symptoms, 'spotting'] },
      ),
    );
    return (
      <Question
        text={t('cycle.spottingQuestion', { date: format.dayAndMonth(period.start) })}
        answers={[
          { label: t('cycle.wasSpotting'), writes: spottingWrites },
          {
            label: t('cycle.wasPeriod'),
            writes: [createReviewWrite(ownerId, period.start, { isFlowConfirmed: true })],
          },
        ]}
      />
    );
  }

  const cycle = findSuspectedMissedPeriod(periods);
  if (!cycle) return <PeriodLengthQuestion log={log} />;
  const createWrites = (isCycleExcluded) => [
    createReviewWrite(ownerId, cycle.start, { isCycleExcluded }),
  ];
  return (
    <Question
      text={t('cycle.gapQuestion', { date: format.dayAndMonth(cycle.start), length: cycle.length })}
      answers={[
        { label: t('cycle.exclude'), writes: createWrites(true) },
        { label: t('cycle.include'), writes: createWrites(false) },
      ]}
    />
  );
}

/** A period of which only the first day is logged would count as one day long in the forecast. */
function PeriodLengthQuestion({ log }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const period = findIncompletePeriod(log);
  if (!period) return null;

  const { ownerId, isOwn } = log;
  const { date: start, flow } = period.firstDay;

  function createWrites(length) {
    if (length === 1) return [createReviewWrite(ownerId, start, { isFlowConfirmed: true })];
    return Array.from({ length: length - 1 }, (_, index) =>
      createLogDayWrite(me, { ownerId, date: addCalendarDays(start, index + 1) }, { flow }),
    );
  }

  return (
    <Question
      text={t('cycle.lengthQuestion', { date: format.dayAndMonth(start) })}
      answers={period.lengthOptions
        .filter((length) => isOwn || length > 1)
        .map((length) => ({
          label: t('cycle.length', { count: length }),
          writes: createWrites(length),
        }))}
    />
  );
}

function Question({ text, answers }) {
  const { outbox } = useAccount();
  const queue = useQueueing();
  return (
    <Notice icon={CircleQuestionMark} tone="warning" text={text}>
      <DoubleTapGuard stage={text}>
        <Row wraps gap={spacing.sm}>
          {answers.map(({ label, writes }) => (
            <Button
              key={label}
              small
              variant="raised"
              title={label}
              onPress={() => queue(() => Promise.all(writes.map(outbox.add)))}
              style={styles.answer}
            />
          ))}
        </Row>
      </DoubleTapGuard>
    </Notice>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, minWidth: 64, paddingHorizontal: spacing.sm },
});
