import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countRide, isNightAt, MEDALS, NO_RIDES, rideCoins } from '@kissmile/core';
import fc from 'fast-check';

const anyRide = fc.record({
  distanceM: fc.nat(60_000),
  isNight: fc.boolean(),
  isRain: fc.boolean(),
});

describe('coins and medals', () => {
  it('pays for full kilometres only, up to 100 coins', () => {
    const totals = [0, 999, 1000, 3400, 44_999, 45_000, 900_000].map(
      (distanceM) => rideCoins({ distanceM }).total,
    );
    assert.deepEqual(totals, [10, 10, 12, 16, 98, 100, 100]);
  });

  it('calls 22:00 to 05:59 night, on the local clock', () => {
    const nights = ['21:59', '22:00', '05:59', '06:00'].map((time) =>
      isNightAt(`2027-07-01T${time}:30+05:30`, 'Asia/Kolkata'),
    );
    assert.deepEqual(nights, [false, true, true, false]);
  });

  it('follows a change to summer time, and refuses an unknown zone', () => {
    assert.equal(isNightAt('2027-03-27T04:30:00Z', 'Europe/Berlin'), true);
    assert.equal(isNightAt('2027-03-28T04:30:00Z', 'Europe/Berlin'), false);
    assert.throws(() => isNightAt(0, 'Mars/Olympus'), /Unknown time zone/);
  });

  it('never pays less for a longer ride, nor outside 10 to 100', () => {
    const property = fc.property(anyRide, fc.nat(5000), (ride, further) => {
      const { total } = rideCoins(ride);
      assert.ok(total >= 10 && total <= 100);
      assert.ok(rideCoins({ ...ride, distanceM: ride.distanceM + further }).total >= total);
    });
    fc.assert(property, { seed: 1 });
  });

  it('has unlocked each medal once exactly when its goal is reached', () => {
    const property = fc.property(fc.array(anyRide, { size: 'medium' }), (rides) => {
      let totals = NO_RIDES;
      const won = [];
      for (const ride of rides) {
        const counted = countRide(totals, ride);
        totals = counted.totals;
        won.push(...counted.unlocked.map(({ code }) => code));
        const reached = MEDALS.filter(({ counts, goal }) => totals[counts] >= goal);
        assert.deepEqual(won.sort(), reached.map(({ code }) => code).sort());
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
