import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addCalendarDays,
  applyEventChanges,
  EVENT_DEFAULTS,
  EVENT_REPEATS,
  findNextOccurrence,
  getInstantAt,
  getWallClock,
  listDerivedEvents,
  listOccurrences,
  listReminders,
  toInstant,
} from '@kissmile/core';
import { formatDaysUntil } from '@kissmile/mobile-app/features/calendar/services/countdownText.js';
import {
  createEventValues,
  getEventChanges,
  getEventValues,
} from '@kissmile/mobile-app/features/calendar/services/eventValues.js';
import { findHomeOccurrence } from '@kissmile/mobile-app/features/calendar/services/homeOccurrence.js';
import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import fc from 'fast-check';

const TIME_ZONES = [
  'UTC',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const createEvent = (fields) =>
  applyEventChanges({ ...EVENT_DEFAULTS, id: 'event', timeZone: 'UTC' }, fields);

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

describe("Home's countdown", () => {
  const findId = (events) =>
    findHomeOccurrence(events.map(createEvent), Date.parse('2027-03-10T12:00Z'), 'UTC').event.id;
  const birthday = { id: 'birthday', type: 'birthday', startAt: '1996-03-10', repeat: 'yearly' };
  const dinner = { id: 'dinner', startAt: '2027-03-10T19:00:00.000Z' };
  const dailyChore = { id: 'chore', startAt: '2027-03-01T20:00:00.000Z', repeat: 'daily' };
  const imminentChore = { ...dailyChore, startAt: '2027-03-01T12:30:00.000Z' };
  const trip = { id: 'trip', startAt: '2027-03-20' };

  it("prefers today's timed event to today's all-day event", () => {
    assert.equal(
      findId([
        { id: 'trip', startAt: '2027-03-10' },
        { id: 'dinner', startAt: '2027-03-10T19:00:00.000Z' },
      ]),
      'dinner',
    );
  });

  it('ignores a daily all-day event', () => {
    assert.equal(
      findId([
        { id: 'vitamins', startAt: '2027-03-01', repeat: 'daily' },
        { id: 'trip', startAt: '2027-03-20' },
      ]),
      'trip',
    );
  });

  it("prefers today's birthday to every other event", () => {
    assert.equal(findId([dinner, imminentChore, birthday]), 'birthday');
  });

  it("keeps today's timed anniversary after its start", () => {
    const anniversary = { id: 'wedding', type: 'anniversary', startAt: '2027-03-10T09:00:00.000Z' };
    assert.equal(findId([dinner, anniversary]), 'wedding');
  });

  it("prefers today's dinner to tomorrow's birthday", () => {
    assert.equal(findId([dinner, { ...birthday, startAt: '1996-03-11' }]), 'dinner');
  });

  it('looks past a daily timed event', () => {
    assert.equal(findId([dailyChore, trip]), 'trip');
  });

  it('shows a daily timed event in the hour before it starts', () => {
    assert.equal(findId([imminentChore, trip]), 'chore');
  });

  it('shows a daily timed event if there is no other', () => {
    assert.equal(findId([dailyChore]), 'chore');
  });

  for (const [language, expectedTexts] of [
    ['en', ['Today', 'Tomorrow', 'In 2 days']],
    ['fr', ['Aujourd’hui', 'Demain', 'Dans 2 jours']],
    ['zh-Hant', ['今天', '明天', '2 天後']],
  ]) {
    it(`names today and tomorrow in ${language}`, () => {
      const t = i18n.getFixedT(language);
      assert.deepEqual(
        [0, 1, 2].map((dayCount) => formatDaysUntil(t, dayCount)),
        expectedTexts,
      );
    });
  }
});

describe('the defaults of a new event', () => {
  const createValues = (choices) =>
    createEventValues({ date: '2027-03-10', ...choices }, Date.parse('2027-03-10T19:20Z'), 'UTC');

  it('leave time for the 1-hour reminder in the evening', () => {
    const { time, reminders } = createValues({});
    assert.deepEqual([time, reminders], ['21:00:00', [60]]);
  });

  it('use the 5-minute reminder for an event less than an hour away', () => {
    assert.deepEqual(createValues({ time: '20:00:00' }).reminders, [5]);
  });

  it('keep a chosen time for an anniversary', () => {
    assert.equal(createValues({ type: 'anniversary', time: '20:30:00' }).allDay, false);
  });
});

describe('wall-clock conversion', () => {
  it('moves a skipped time forward by the gap', () => {
    assert.equal(
      getInstantAt('2027-03-14', '02:30', 'America/New_York'),
      toInstant('2027-03-14T03:30-04:00'),
    );
  });

  it('takes the first of a time that occurs twice', () => {
    assert.equal(
      getInstantAt('2027-11-07', '01:30', 'America/New_York'),
      toInstant('2027-11-07T01:30-04:00'),
    );
  });

  it('agrees with Intl at every hour of a year', () => {
    for (const timeZone of TIME_ZONES) {
      const formatter = new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'medium',
      });
      for (let hourIndex = 0; hourIndex < 365 * 24; hourIndex++) {
        const timeMs = Date.UTC(2027, 0, 1, hourIndex);
        const { date, time } = getWallClock(timeMs, timeZone);
        assert.equal(`${date} ${time}`, formatter.format(timeMs));
        assert.equal(
          formatter.format(new Date(getInstantAt(date, time, timeZone))),
          `${date} ${time}`,
        );
      }
    }
  });
});

describe('the event form', () => {
  const series = createEvent({
    title: 'Call',
    startAt: '2027-03-05T20:00:12.345Z',
    timeZone: 'America/New_York',
    repeat: 'weekly',
  });
  const initialValues = getEventValues(series, 'Europe/Berlin');

  it('sends only the title for a rename', () => {
    assert.deepEqual(getEventChanges(initialValues, { ...initialValues, title: 'Long call' }), {
      title: 'Long call',
    });
  });

  it("keeps the event's zone when the partner changes its time from another zone", () => {
    assert.deepEqual(getEventChanges(initialValues, { ...initialValues, time: '16:00:00' }), {
      startAt: '2027-03-05T21:00:00.000Z',
      allDay: false,
      timeZone: 'America/New_York',
    });
  });
});
