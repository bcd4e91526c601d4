import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addCalendarDays,
  EVENT_REPEATS,
  findNextOccurrence,
  getWallClock,
  listDerivedEvents,
  listOccurrences,
  listReminders,
  toInstant,
} from '@kissmile/core';
import fc from 'fast-check';
import { createEvent, TIME_ZONES } from '../support/events.js';

const listLocalDates = (event, fromDate, toDate, timeZone = 'UTC') =>
  listOccurrences([event], { fromDate, toDate, timeZone }).map(({ localDate }) => localDate);

describe('a repeating event', () => {
  it("keeps its own zone's wall-clock time", () => {
    const event = createEvent({
      startAt: '2027-03-05T20:00:00.000Z',
      timeZone: 'America/New_York',
      repeat: 'weekly',
    });
    const range = { fromDate: '2027-03-12', toDate: '2027-04-02', timeZone: 'Europe/Berlin' };
    const starts = listOccurrences([event], range).map(({ startAt }) =>
      getWallClock(startAt, 'Europe/Berlin'),
    );
    assert.deepEqual(
      starts.map(({ date, time }) => `${date} ${time}`),
      ['2027-03-12 21:00:00', '2027-03-19 20:00:00', '2027-03-26 20:00:00', '2027-04-02 21:00:00'],
    );
  });

  it('falls on the last day of shorter months', () => {
    const event = createEvent({ startAt: '2027-01-31', repeat: 'monthly' });
    assert.deepEqual(listLocalDates(event, '2027-02-01', '2027-04-30'), [
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('moves from 29 February to the 28th in common years', () => {
    const event = createEvent({ startAt: '2024-02-29', repeat: 'yearly' });
    assert.deepEqual(listLocalDates(event, '2027-01-01', '2028-12-31'), [
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  it('occurs from its first date to its last, inclusive', () => {
    const event = createEvent({
      startAt: '2027-03-10',
      repeat: 'daily',
      repeatUntil: '2027-03-11',
    });
    assert.deepEqual(listLocalDates(event, '2027-03-01', '2027-03-31'), [
      '2027-03-10',
      '2027-03-11',
    ]);
  });

  it('omits a skipped date', () => {
    const event = createEvent({ startAt: '2027-03-10', repeat: 'daily', skipDate: '2027-03-11' });
    assert.deepEqual(listLocalDates(event, '2027-03-10', '2027-03-12'), [
      '2027-03-10',
      '2027-03-12',
    ]);
  });

  it('examines as many dates for a month after ten years as after one month', () => {
    function countExaminedDates(startAt) {
      const examinedDates = [];
      const skippedDates = { includes: (date) => void examinedDates.push(date) };
      listLocalDates(
        { ...createEvent({ startAt, repeat: 'daily' }), skippedDates },
        '2027-03-01',
        '2027-03-31',
      );
      return examinedDates.length;
    }
    assert.deepEqual(
      ['2017-03-01T08:00:00.000Z', '2027-02-01T08:00:00.000Z'].map(countExaminedDates),
      [35, 35],
    );
  });

  it('has the same occurrences however a range is split, in any two zones', () => {
    const anyCase = fc.record({
      repeat: fc.constantFrom(...EVENT_REPEATS),
      startMs: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2027-06-01') }),
      eventZone: fc.constantFrom(...TIME_ZONES),
      viewerZone: fc.constantFrom(...TIME_ZONES),
      splitDayIndex: fc.nat(363),
    });
    const property = fc.property(
      anyCase,
      ({ repeat, startMs, eventZone, viewerZone, splitDayIndex }) => {
        const event = createEvent({ repeat, startAt: toInstant(startMs), timeZone: eventZone });
        const splitDate = addCalendarDays('2027-01-01', splitDayIndex);
        assert.deepEqual(listLocalDates(event, '2027-01-01', '2027-12-31', viewerZone), [
          ...listLocalDates(event, '2027-01-01', splitDate, viewerZone),
          ...listLocalDates(event, addCalendarDays(splitDate, 1), '2027-12-31', viewerZone),
        ]);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 200 });
  });
});

describe('a birthday on 29 February', () => {
  it('falls on the 28th in common years', () => {
    const [birthday] = listDerivedEvents({
      user: { birthday: '2024-02-29' },
      partner: {},
      couple: {},
    });
    assert.deepEqual(listLocalDates(birthday, '2027-01-01', '2028-12-31'), [
      '2027-02-28',
      '2028-02-29',
    ]);
  });
});

describe('an all-day event on 12 June with a 1-day reminder', () => {
  const event = createEvent({ startAt: '2027-06-12', timeZone: 'Asia/Tokyo', reminders: [1440] });
  const EXPECTED_DUE_TIMES = {
    'Asia/Tokyo': '2027-06-11T09:00+09:00',
    'America/Los_Angeles': '2027-06-11T09:00-07:00',
  };

  for (const [timeZone, expectedDueTime] of Object.entries(EXPECTED_DUE_TIMES)) {
    it(`shows on 12 June in ${timeZone}`, () => {
      assert.deepEqual(listLocalDates(event, '2027-06-01', '2027-06-30', timeZone), ['2027-06-12']);
    });

    it(`reminds at 09:00 on 11 June in ${timeZone}`, () => {
      const range = {
        afterMs: Date.parse('2027-06-01'),
        untilMs: Date.parse('2027-07-01'),
        timeZone,
      };
      assert.deepEqual(
        listReminders([event], range).map(({ dueMs }) => dueMs),
        [Date.parse(expectedDueTime)],
      );
    });
  }
});

describe('findNextOccurrence', () => {
  it('passes over a timed occurrence that has started', () => {
    const event = createEvent({ startAt: '2027-03-01T08:00:00.000Z', repeat: 'daily' });
    assert.equal(
      findNextOccurrence([event], Date.parse('2027-03-10T08:01Z'), 'UTC').date,
      '2027-03-11',
    );
  });
});
