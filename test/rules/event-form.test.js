import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createEventValues,
  getEventChanges,
  getEventValues,
} from '@kissmile/mobile-app/features/calendar/services/eventValues.js';
import { createEvent } from '../support/events.js';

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
