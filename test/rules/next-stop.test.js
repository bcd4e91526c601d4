import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getNextStop,
  getRemainingDistanceM,
} from '@kissmile/mobile-app/features/tasks/services/nextStop.js';
import { latAfter, PICKUP } from '../support/rides.js';

// The destination is 3,336 m north of the pickup point.
const getStopAfter = (offsetsM) =>
  getNextStop(
    PICKUP,
    offsetsM.map((offsetM) => ({ lat: latAfter(offsetM), lng: 10 })),
  );

describe("the helper's next stop", () => {
  it('is the pickup point until the route has reached it', () => {
    assert.deepEqual(getStopAfter([-2000, -1204]), { end: 'pickup', distanceM: 1200 });
  });

  it('stays the pickup point while the helper waits there', () => {
    assert.deepEqual(getStopAfter([-2000, -40, -40]), { end: 'pickup', distanceM: 40 });
  });

  it('is the destination after a stop some way from the pin', () => {
    assert.equal(getStopAfter([2000, 190, 2200]).end, 'destination');
  });

  it('is the destination once the helper has left the pickup point', () => {
    assert.deepEqual(getStopAfter([-2000, -40, 336]), { end: 'destination', distanceM: 3000 });
  });
});

describe('the remaining distance', () => {
  const getRemainingAt = (offsetM) =>
    getRemainingDistanceM(PICKUP, [{ lat: latAfter(offsetM), lng: 10 }]);

  it('is measured to the destination before the pickup point is reached', () => {
    assert.equal(getRemainingAt(-1004), 4340);
  });

  it('is 0 within 500 m of the destination', () => {
    assert.deepEqual([2826, 2846].map(getRemainingAt), [510, 0]);
  });

  it('is 0 for a ride with no route', () => {
    assert.equal(getRemainingDistanceM(PICKUP, []), 0);
  });
});
