import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  daysTogether,
  createPickupTask,
  getStepChanges,
  getStepRefusal,
  TASK_ACTIONS,
  TASK_STATES,
  toInstant,
} from '@kissmile/core';
import fc from 'fast-check';

const REQUESTED = createPickupTask({
  requesterId: 'ana',
  helperId: 'ben',
  createdAt: toInstant(1000),
});

describe('task steps', () => {
  it('allows each person these steps in each state', () => {
    const allowed = (state, actorId) =>
      TASK_ACTIONS.filter(
        (action) => !getStepRefusal({ ...REQUESTED, state }, action, actorId),
      ).join(' ');
    assert.deepEqual(
      TASK_STATES.map((state) => [state, allowed(state, 'ana'), allowed(state, 'ben')]),
      [
        ['requested', 'edit cancel', 'accept decline'],
        ['accepted', 'cancel', 'start decline'],
        ['in_progress', 'cancel', 'record arrive complete decline'],
        ['arrived', 'cancel', 'complete decline'],
        ['completed', '', ''],
        ['bought', '', ''],
        ['cancelled', '', ''],
      ],
    );
  });

  it('allows the helper these steps in each state of a shopping task', () => {
    const listAllowedActions = (state) =>
      TASK_ACTIONS.filter(
        (action) => !getStepRefusal({ ...REQUESTED, kind: 'shopping', state }, action, 'ben'),
      );
    assert.deepEqual(['requested', 'accepted', 'bought', 'cancelled'].map(listAllowedActions), [
      ['accept', 'buy', 'decline'],
      ['buy', 'decline'],
      [],
      [],
    ]);
  });

  it("keeps a ride's times in order whatever the phone's clock says", () => {
    const now = toInstant(90_000);
    const taps = fc.array(fc.nat(200_000).map(toInstant), { minLength: 4 });
    const property = fc.property(taps, (times) => {
      const task = ['accept', 'start', 'arrive', 'complete'].reduce(
        (before, action, index) => ({
          ...before,
          ...getStepChanges(before, { action, at: times[index] }, now),
        }),
        REQUESTED,
      );
      const timeline = [
        task.createdAt,
        task.acceptedAt,
        task.startedAt,
        task.arrivedAt,
        task.completedAt,
        now,
      ];
      assert.deepEqual(timeline, timeline.toSorted());
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('days together', () => {
  const pairedAt = '2027-03-01T14:30:00Z';

  it("counts the pairing day as day 1, by the viewer's calendar", () => {
    assert.equal(daysTogether({ pairedAt }, '2027-03-01T15:30:00Z', 'Europe/London'), 1);
    assert.equal(daysTogether({ pairedAt }, '2027-03-01T15:30:00Z', 'Asia/Tokyo'), 2);
  });

  it('counts from the start date once one is set', () => {
    assert.equal(
      daysTogether({ pairedAt, startDate: '2026-04-01' }, '2027-04-01T12:00:00Z', 'Europe/London'),
      366,
    );
  });
});
