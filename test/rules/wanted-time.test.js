import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPickupTask, MINUTE_MS } from '@kissmile/core';
import { isOverdue } from '@kissmile/mobile-app/features/tasks/services/overdue.js';
import {
  getPickupRepeatValues,
  toFields,
} from '@kissmile/mobile-app/features/tasks/services/pickupValues.js';
import { PICKUP } from '../support/rides.js';

const WANTED_AT = '2027-03-10T10:00:00.000Z';
const TASK = createPickupTask({ ...PICKUP, wantedAt: WANTED_AT, note: '' });

const getTimeAfter = (minutes) => Date.parse(WANTED_AT) + minutes * MINUTE_MS;

describe('a ride is overdue', () => {
  it('from an hour after its wanted time', () => {
    assert.equal(isOverdue(TASK, getTimeAfter(59)), false);
    assert.equal(isOverdue(TASK, getTimeAfter(60)), true);
  });

  it('unless it has started', () => {
    const task = { ...TASK, state: 'in_progress', startedAt: WANTED_AT };
    assert.equal(isOverdue(task, getTimeAfter(90)), false);
  });

  it('unless it was cancelled', () => {
    assert.equal(isOverdue({ ...TASK, state: 'cancelled' }, getTimeAfter(90)), false);
  });
});

describe('a repeated ride', () => {
  const getRepeatedTime = (now) => toFields(getPickupRepeatValues(TASK, now), now).wantedAt;

  it('keeps a wanted time in the future', () => {
    assert.equal(getRepeatedTime(getTimeAfter(-30)), WANTED_AT);
  });

  it('replaces a wanted time in the past with the current time', () => {
    assert.equal(getRepeatedTime(getTimeAfter(30)), '2027-03-10T10:30:00.000Z');
  });
});
