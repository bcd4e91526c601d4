import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { completedRide, step } from '../support/rides.js';
import { requestPurchase } from '../support/shopping.js';
import { newCouple, stackForSuite } from '../support/stack.js';

// The suite's clock is at 12:00 UTC, which is 01:00 in this zone.
const AT_NIGHT = { timeZone: 'Pacific/Auckland' };

const stack = stackForSuite();

/** Completes one ride for each of `rides`, and returns the medal codes that each unlocked. */
async function completeRides(couple, rides) {
  const unlockedCodes = [];
  for (const ride of rides) unlockedCodes.push((await completedRide(couple, ride)).medals);
  return unlockedCodes;
}

describe('a medal', () => {
  const THRESHOLD_CASES = {
    first_ride: { rides: Array(2).fill({}), expectedIndex: 0 },
    hundred_km: {
      rides: [{ metres: 99_999 }, { metres: 1 }, { metres: 100_000 }],
      expectedIndex: 1,
    },
    night_owl: { rides: Array(11).fill(AT_NIGHT), expectedIndex: 9 },
    rainmaker: { rides: Array(11).fill({ isRain: true }), expectedIndex: 9 },
  };

  for (const [code, { rides, expectedIndex }] of Object.entries(THRESHOLD_CASES)) {
    it(`${code} unlocks once, exactly at its threshold`, async () => {
      const unlockedCodes = await completeRides(await newCouple(stack), rides);
      const indexes = unlockedCodes.flatMap((codes, index) => (codes.includes(code) ? index : []));
      assert.deepEqual(indexes, [expectedIndex]);
    });
  }

  it('is paid once each when one ride unlocks several', async () => {
    const couple = await newCouple(stack);
    const rides = Array(11).fill({ ...AT_NIGHT, isRain: true, metres: 10_000 });
    const unlockedCodes = await completeRides(couple, rides);
    const { items } = await couple.ben.get('/coins');
    const medalEntries = items.filter(({ reason }) => reason === 'medal');

    assert.deepEqual(unlockedCodes[9], ['hundred_km', 'night_owl', 'rainmaker']);
    assert.deepEqual(medalEntries.map(({ refId, amount }) => `${refId} ${amount}`).sort(), [
      'first_ride 20',
      'hundred_km 50',
      'night_owl 30',
      'rainmaker 30',
    ]);
  });

  it('counts as celebrated only after a phone has said so', async () => {
    const couple = await newCouple(stack);
    const getIsCelebrated = async () => (await couple.ben.get('/medals')).items[0].isCelebrated;
    await completedRide(couple);
    assert.equal(await getIsCelebrated(), false);
    await couple.ben.patch('/medals', { celebratedCodes: ['first_ride'] });
    assert.equal(await getIsCelebrated(), true);
  });
});

describe('the coin history', () => {
  it('describes the task that earned each entry', async () => {
    const couple = await newCouple(stack);
    const { pickup, destination } = await completedRide(couple);
    await step(couple.ben, await requestPurchase(couple.ana), 'buy');
    const { items } = await couple.ben.get('/coins');
    assert.deepEqual(
      items.map(({ task }) => task),
      [
        { kind: 'shopping', item: 'Oat milk', category: 'drinks' },
        null,
        { kind: 'pickup', pickup, destination },
      ],
    );
  });
});
