import { findSuspectedMissedPeriod, findSuspectedSpotting } from '@kissmile/core';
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

/** Asks the owner about one entry that may distort the forecast, if there is any. */
export function CycleQuestion({ log: { periods, ownerId, today } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();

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
  if (!cycle) return null;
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
  answer: { flexGrow: 1 },
});
