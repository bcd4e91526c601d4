import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getInstantAt, getWallClock, toInstant } from '@kissmile/core';
import { TIME_ZONES } from '../support/events.js';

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
