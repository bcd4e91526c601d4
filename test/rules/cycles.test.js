import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addCalendarDays,
  CYCLE_DAY_DEFAULTS,
  findSuspectedMissedPeriod,
  findSuspectedSpotting,
  getCycleReminderTime,
  getForecast,
  listPeriods,
  mergeCycleDayChanges,
} from '@kissmile/core';
import fc from 'fast-check';

/** `monthAndDay` is MM-DD in 2027. */
const createDay = (monthAndDay, fields) => ({
  ...CYCLE_DAY_DEFAULTS,
  date: `2027-${monthAndDay}`,
  flow: 'medium',
  ...fields,
});

const createDays = (...dates) => dates.map((date) => createDay(date));

const forecastDays = (days, today = '2027-12-31') => getForecast(listPeriods(days), today);

function createDaysWithCycleLengths(lengths) {
  const days = [createDay('01-01')];
  for (const length of lengths)
    days.push({ ...days[0], date: addCalendarDays(days.at(-1).date, length) });
  return days;
}

const REGULAR_DAYS = createDays('01-04', '02-01', '03-01', '03-02', '03-05');
const DAYS_WITH_GAP = createDays('01-04', '02-01', '03-01', '04-26', '05-24');

const reviewMarch = (isCycleExcluded) =>
  DAYS_WITH_GAP.with(2, createDay('03-01', { isCycleExcluded }));

describe('periods', () => {
  const listRanges = (days) => listPeriods(days).map(({ start, end }) => [start, end]);

  it('include flow up to 7 days after the last flow day', () => {
    assert.deepEqual(listRanges(createDays('03-01', '03-08')), [['2027-03-01', '2027-03-08']]);
  });

  it('start anew 8 days after the last flow day', () => {
    assert.equal(listPeriods(createDays('03-01', '03-09')).length, 2);
  });

  it('do not start with spotting', () => {
    assert.deepEqual(
      listRanges([createDay('03-01', { flow: 'none', symptoms: ['spotting'] })]),
      [],
    );
  });
});

describe('the forecast', () => {
  it('has no dates before the first period', () => {
    const { nextStart, ovulation } = forecastDays([]);
    assert.deepEqual([nextStart, ovulation], [null, null]);
  });

  it('uses 28 days until there are three starts', () => {
    assert.equal(forecastDays(createDays('03-01', '04-05')).nextStart, '2027-05-03');
  });

  it('gives 27 May for starts on 1 Mar, 30 Mar and 28 Apr', () => {
    const { nextStart, cycleLength, ovulation } = forecastDays(
      createDays('03-01', '03-30', '04-28'),
    );
    assert.deepEqual([nextStart, cycleLength, ovulation], ['2027-05-27', 29, '2027-05-13']);
  });

  it('gives 29 Mar for starts on 4 Jan and 1 Feb, then flow on 1, 2 and 5 Mar', () => {
    assert.equal(forecastDays(REGULAR_DAYS, '2027-03-10').nextStart, '2027-03-29');
  });

  it('ignores a headache without flow', () => {
    const headache = createDay('03-14', { flow: 'none', symptoms: ['headache'] });
    assert.deepEqual(forecastDays([...REGULAR_DAYS, headache]), forecastDays(REGULAR_DAYS));
  });

  it('keeps a start that has passed', () => {
    assert.equal(forecastDays(REGULAR_DAYS, '2027-03-31').nextStart, '2027-03-29');
  });

  it('gives 30 Apr after a late start on 1 Apr', () => {
    assert.equal(forecastDays([...REGULAR_DAYS, createDay('04-01')]).nextStart, '2027-04-30');
  });

  it('counts a 56-day cycle by default', () => {
    assert.equal(forecastDays(DAYS_WITH_GAP).nextStart, '2027-06-28');
  });

  it('gives 21 Jun once the 56-day cycle is left out', () => {
    assert.equal(forecastDays(reviewMarch(true)).nextStart, '2027-06-21');
  });

  it('keeps a cycle left out when an earlier day becomes its start', () => {
    assert.equal(forecastDays([...reviewMarch(true), createDay('02-28')]).cycleCount, 3);
  });

  it('uses only the last six cycles', () => {
    const days = createDaysWithCycleLengths([60, 30, 30, 30, 30, 30, 30]);
    assert.equal(forecastDays(days).cycleLength, 30);
  });

  it('leaves a period that may still be running out of the period length', () => {
    const days = createDays('02-01', '02-06', '03-01', '03-02');
    assert.equal(forecastDays(days, '2027-03-09').periodLength, 6);
    assert.equal(forecastDays(days, '2027-03-10').periodLength, 4);
  });

  it('uses a period length of 5 until a period has ended', () => {
    assert.equal(forecastDays(createDays('03-01'), '2027-03-02').periodLength, 5);
  });

  for (const [lengths, expectedMargin] of [
    [[28, 28], 2],
    [[26, 30], 3],
    [[28, 28, 56, 28], 19],
  ]) {
    it(`has a margin of ${expectedMargin} days for cycles of ${lengths}`, () => {
      assert.equal(forecastDays(createDaysWithCycleLengths(lengths)).marginDays, expectedMargin);
    });
  }

  it('does not depend on the order of the days', () => {
    const shuffledDays = fc.shuffledSubarray(REGULAR_DAYS, { minLength: REGULAR_DAYS.length });
    fc.assert(
      fc.property(shuffledDays, (days) => {
        assert.deepEqual(forecastDays(days), forecastDays(REGULAR_DAYS));
      }),
      { seed: 6 },
    );
  });
});

describe('an edit of a day that has changed since it was seen', () => {
  for (const [idea, [base, current, edited], expectedNote] of [
    [
      'adds only its new text',
      ['Tired', 'Tired. Dizzy', 'Tired Bought tea'],
      'Tired. Dizzy\nBought tea',
    ],
    ['does not restore a note that was erased', ['Secret', '', 'Secret Bought tea'], 'Bought tea'],
    ['does not erase a newer note', ['Old', 'New', ''], 'New'],
    ['adds nothing when it is applied twice', ['', 'Hers\nHis', 'His'], 'Hers\nHis'],
    [
      'corrects its line above a newer one',
      ['Took 20', 'Took 20\nHis', 'Took 200'],
      'Took 200\nHis',
    ],
    ['erases its line above a newer one', ['Secret', 'Secret\nHis', ''], 'His'],
    [
      'does not split a word',
      ['Took 20', 'Took 20 at noon', 'Took 200'],
      'Took 20 at noon\nTook 200',
    ],
    ['does not split a decimal', ['37', '37 at noon', '37.5'], '37 at noon\n37.5'],
  ]) {
    it(idea, () => {
      const changes = { note: edited, base: { note: base } };
      assert.equal(
        mergeCycleDayChanges(createDay('03-01', { note: current }), changes).note,
        expectedNote,
      );
    });
  }

  it('removes only the symptom that it unticked', () => {
    const day = createDay('03-01', { symptoms: ['cramps', 'acne'] });
    const changes = { symptoms: [], base: { symptoms: ['cramps'] } };
    assert.deepEqual(mergeCycleDayChanges(day, changes).symptoms, ['acne']);
  });

  it("replaces the flow if it is the owner's", () => {
    const changes = { flow: 'light', base: { flow: 'none' } };
    assert.equal(mergeCycleDayChanges(createDay('03-01'), changes, true).flow, 'light');
  });
});

describe('the cycle reminder', () => {
  it('is due at 09:00 local time, also on the day that the clocks change', () => {
    assert.equal(getCycleReminderTime('2027-03-30', 'Europe/Berlin'), '2027-03-28T07:00:00.000Z');
  });
});

describe('a suspected missed period', () => {
  const findStart = (days) => findSuspectedMissedPeriod(listPeriods(days))?.start;

  it('is a cycle about twice as long as the others', () => {
    assert.equal(findStart(DAYS_WITH_GAP), '2027-03-01');
  });

  it('is not one that the owner has kept', () => {
    assert.equal(findStart(reviewMarch(false)), undefined);
  });

  it('is not a long cycle among other long cycles', () => {
    assert.equal(findStart(createDaysWithCycleLengths([46, 50, 48])), undefined);
  });

  it('is not an ordinary cycle beside two that spotting has split', () => {
    assert.equal(findStart(createDaysWithCycleLengths([28, 14, 14])), undefined);
  });
});

describe('suspected spotting', () => {
  const findStart = (fields) =>
    findSuspectedSpotting(listPeriods([...REGULAR_DAYS, createDay('03-15', fields)]))?.start;

  it('is a light day in the middle of a cycle', () => {
    assert.equal(findStart({ flow: 'light' }), '2027-03-15');
  });

  it('is not a heavy day', () => {
    assert.equal(findStart({ flow: 'heavy' }), undefined);
  });

  it('is not a day that the owner has confirmed', () => {
    assert.equal(findStart({ flow: 'light', isFlowConfirmed: true }), undefined);
  });

  it('is not a light day when a period is due', () => {
    assert.equal(findStart({ flow: 'light', date: '2027-03-29' }), undefined);
  });
});
