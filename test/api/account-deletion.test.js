import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { digest } from '@kissmile/backend/src/support/secrets.js';
import { signIn } from '../../dev/server/api-user.js';
import { createProxyCouple } from '../support/cycles.js';
import { findRowReferences, searchDatabase } from '../support/database.js';
import { addMarkedRows, sendWithKey } from '../support/marked-rows.js';
import { clock, newCouple, newPerson, NOON, stackForSuite } from '../support/stack.js';

const BEN_MARKER = 'ben-marker';

/** Ben fills two couples with rows, first with Ana and then with Cleo, and deletes his account. */
async function deleteBusyAccount(stack) {
  clock.set(NOON);
  const { ana, ben } = await createProxyCouple(stack);
  const anaRows = await addMarkedRows(ana, ben, 'ana-marker');
  const firstRows = await addMarkedRows(ben, ana, BEN_MARKER);
  const proxyDay = { ownerId: ana.id, date: '2027-03-02', flow: 'heavy', symptoms: ['cramps'] };
  await sendWithKey(ben, 'POST', '/cycle-days', proxyDay);
  await sendWithKey(ana, 'DELETE', '/pair');
  await sendWithKey(ana, 'PATCH', '/me', { nickname: 'Ana' });

  const cleo = await newPerson(stack, 'Cleo');
  await sendWithKey(cleo, 'POST', '/pair', { code: (await ben.post('/pair/invite')).inviteCode });
  await addMarkedRows(cleo, ben, 'cleo-marker');
  const secondRows = await addMarkedRows(ben, cleo, BEN_MARKER);
  await ben.post('/auth/code', { email: ben.email });

  const { notifications } = await ben.get('/export');
  const benRows = [...Object.values(firstRows), ...Object.values(secondRows), ...notifications];
  const archiveBefore = await ana.get('/export');
  await sendWithKey(ben, 'DELETE', '/account');
  return {
    ana,
    ben,
    cleo,
    anaRows,
    benRows,
    archiveBefore,
    archiveAfter: await ana.get('/export'),
  };
}

for (const inMemory of [false, true]) {
  describe(`after an account is deleted ${inMemory ? 'in memory' : 'in PostgreSQL'}`, () => {
    const stack = stackForSuite({ inMemory });
    let scenario;
    before(async () => {
      scenario = await deleteBusyAccount(stack);
    });

    const findById = (rows, { id }) => rows.find((row) => row.id === id);

    if (!inMemory) {
      it('no table holds its id, address or text', async () => {
        const identifiers = [scenario.ben.id, scenario.ben.email];
        const traces = [BEN_MARKER, ...identifiers, ...identifiers.map(digest)];
        assert.deepEqual(await searchDatabase(stack, traces), []);
      });

      it('no table holds its rows, its photos or a job about them', async () => {
        assert.deepEqual(await findRowReferences(stack, scenario.benRows), []);
      });
    }

    it('its token is refused', async () => {
      assert.equal((await scenario.ben.send('GET', '/me')).status, 401);
    });

    it('the partner is unpaired', async () => {
      assert.equal((await scenario.cleo.get('/me')).couple, null);
    });

    it("an ex-partner's export has no trace of it", () => {
      const { ben, archiveAfter } = scenario;
      assert.doesNotMatch(JSON.stringify(archiveAfter), new RegExp(`${BEN_MARKER}|${ben.id}`));
    });

    it('an ex-partner keeps the coins and medals earned on its tasks', () => {
      const { archiveBefore, archiveAfter } = scenario;
      assert.equal(archiveAfter.user.coinBalance, 36);
      assert.deepEqual(archiveAfter.coins, archiveBefore.coins);
      assert.deepEqual(archiveAfter.medals, archiveBefore.medals);
    });

    it('an ex-partner keeps the cycle days that it logged', () => {
      const [proxyDay, ownDay] = scenario.archiveBefore.cycleDays;
      assert.equal(proxyDay.loggedBy, scenario.ben.id);
      assert.deepEqual(scenario.archiveAfter.cycleDays, [{ ...proxyDay, loggedBy: null }, ownDay]);
    });

    for (const [section, rowName, clearedFields] of [
      ['tasks', 'ride', { helperId: null }],
      ['photos', 'photo', {}],
      ['wishItems', 'wishItem', { doneBy: null }],
      ['cards', 'card', { recipientId: null }],
      ['events', 'event', { updatedBy: null }],
    ]) {
      it(`an ex-partner keeps their own ${section}`, () => {
        const { anaRows, archiveBefore, archiveAfter } = scenario;
        assert.deepEqual(findById(archiveAfter[section], anaRows[rowName]), {
          ...findById(archiveBefore[section], anaRows[rowName]),
          ...clearedFields,
        });
      });
    }

    it('the route points that it recorded are gone', () => {
      assert.equal(scenario.archiveBefore.routePoints.length, 4);
      assert.deepEqual(scenario.archiveAfter.routePoints, []);
    });

    it('its address signs in to an empty, unpaired profile', async () => {
      const { user, formerCouples } = await (await signIn(stack, scenario.ben.email)).get('/me');
      assert.notEqual(user.id, scenario.ben.id);
      assert.deepEqual(
        [user.nickname, user.coupleId, user.coinBalance, formerCouples],
        [null, null, 0, []],
      );
    });
  });
}

describe('when both partners delete their accounts at the same moment', () => {
  const stack = stackForSuite();

  it('nothing of the couple remains', async () => {
    const { ana, ben, couple } = await newCouple(stack);
    await addMarkedRows(ana, ben, 'ana-marker');
    await addMarkedRows(ben, ana, BEN_MARKER);
    await Promise.all([ana.delete('/account'), ben.delete('/account')]);
    assert.deepEqual(await searchDatabase(stack, [ana.id, ben.id, couple.id]), []);
  });
});
