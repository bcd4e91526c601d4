import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CYCLE_DAY_DEFAULTS, getForecast, listPeriods } from '@kissmile/core';
import { listDayMarkers } from '@kissmile/mobile-app/features/cycles/services/dayMarkers.js';
import {
  findCurrentPeriod,
  findIncompletePeriod,
  getInitialFlow,
  getQuickAction,
} from '@kissmile/mobile-app/features/cycles/services/periodProgress.js';

const getMarchDate = (dayOfMonth) => `2027-03-${String(dayOfMonth).padStart(2, '0')}`;

/** The keys of `flowsByDay`, and `currentDay`, are days of March. `fields` apply to every entry. */
function createLog(flowsByDay, currentDay, fields) {
  const today = getMarchDate(currentDay);
  const days = Object.entries(flowsByDay).map(([dayOfMonth, flow]) => ({
    ...CYCLE_DAY_DEFAULTS,
    date: getMarchDate(dayOfMonth),
    flow,
    ...fields,
  }));
  const periods = listPeriods(days);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const log = { days, daysByDate, periods, today, forecast: getForecast(periods, today) };
  return { ...log, currentPeriod: findCurrentPeriod(log) };
}

describe('the current period', () => {
  it('lasts to its expected end with nothing more logged', () => {
    assert.equal(createLog({ 1: 'heavy' }, 5).currentPeriod.expectedEnd, '2027-03-05');
  });

  it('is over after its expected end', () => {
    assert.equal(createLog({ 1: 'heavy' }, 6).currentPeriod, null);
  });

  it('goes on past its expected end while flow is logged', () => {
    assert.equal(createLog({ 1: 'heavy', 6: 'light' }, 6).currentPeriod.expectedEnd, '2027-03-06');
  });

  it('ends early at an entry with no flow', () => {
    assert.equal(createLog({ 1: 'heavy', 3: 'none' }, 3).currentPeriod, null);
  });

  it('has its remaining days marked as predicted', () => {
    const log = createLog({ 1: 'heavy', 2: 'heavy' }, 2);
    assert.deepEqual(
      [2, 3, 4, 5, 6].map((dayOfMonth) => listDayMarkers(getMarchDate(dayOfMonth), log)),
      [['flow'], ['predicted'], ['predicted'], ['predicted'], []],
    );
  });

  it('can be continued with one tap after three unlogged days', () => {
    assert.equal(getQuickAction(createLog({ 1: 'heavy' }, 5)), 'continue');
  });
});

describe('the initial flow of a new entry', () => {
  for (const [description, flowsByDay, dayOfMonth, expectedFlow] of [
    ['medium in an empty log', {}, 3, 'medium'],
    ["yesterday's during a period", { 1: 'heavy', 2: 'light' }, 3, 'light'],
    ["the previous entry's after an unlogged day", { 1: 'heavy' }, 3, 'heavy'],
    ['none after an entry with no flow', { 1: 'heavy', 2: 'none' }, 3, 'none'],
    ['none after the expected end', { 1: 'heavy', 5: 'light' }, 6, 'none'],
    ['none before the start', { 2: 'heavy' }, 1, 'none'],
  ]) {
    it(`is ${description}`, () => {
      assert.equal(
        getInitialFlow(createLog(flowsByDay, 6), getMarchDate(dayOfMonth)),
        expectedFlow,
      );
    });
  }
});

describe('an incomplete period', () => {
  const listLengths = (log) => findIncompletePeriod(log).lengthOptions;

  it('is a past one with only its first day logged', () => {
    assert.equal(findIncompletePeriod(createLog({ 1: 'heavy' }, 20)).firstDay.date, '2027-03-01');
  });

  it('has no length option that reaches past today', () => {
    assert.deepEqual(listLengths(createLog({ 1: 'heavy' }, 6)), [1, 2, 3, 4, 5, 6]);
  });

  it('has no length option that joins it to the next period', () => {
    assert.deepEqual(
      listLengths(createLog({ 1: 'heavy', 11: 'heavy', 12: 'heavy' }, 30)),
      [1, 2, 3],
    );
  });

  for (const [description, log] of [
    ['is under way', createLog({ 1: 'heavy' }, 5)],
    ['has a second flow day', createLog({ 1: 'heavy', 4: 'light' }, 20)],
    ['is followed by an entry with no flow', createLog({ 1: 'heavy', 2: 'none' }, 20)],
    ['the owner has confirmed', createLog({ 1: 'heavy' }, 20, { isFlowConfirmed: true })],
    ['may be spotting', createLog({ 1: 'heavy', 2: 'heavy', 14: 'light' }, 25)],
  ]) {
    it(`is not one that ${description}`, () => {
      assert.equal(findIncompletePeriod(log), null);
    });
  }
});
