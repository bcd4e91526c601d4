import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProxyCouple, getCycleLog, logFlow } from '../support/cycles.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { listenAs } from '../support/live.js';
import { assertRefused } from '../support/refusals.js';
import { clock, newPerson, stackForSuite } from '../support/stack.js';

const DATE = '2027-03-09';

describe('the period log', () => {
  const stack = stackForSuite();

  it('returns the forecast with the days', async () => {
    const { ana } = await createProxyCouple(stack);
    await logFlow(ana, ['2027-01-04', '2027-02-01', '2027-03-01']);
    assert.deepEqual((await getCycleLog(ana)).forecast, {
      nextStart: '2027-03-29',
      ovulation: '2027-03-15',
      cycleLength: 28,
      cycleCount: 2,
      periodLength: 1,
      marginDays: 2,
    });
  });

  it('is open to an unpaired account', async () => {
    const user = await newPerson(stack);
    await logFlow(user, [DATE]);
    assert.equal((await user.get('/cycle-days')).items[0].date, DATE);
  });

  it('reads flow and symptoms in any case and spelling', async () => {
    const user = await newPerson(stack);
    const symptoms = ['Mood swings', ' CRAMPS', 'cramps'];
    const day = await user.post('/cycle-days', { date: DATE, flow: ' Heavy', symptoms });
    assert.deepEqual([day.flow, day.symptoms], ['heavy', ['cramps', 'mood_swings']]);
  });

  it('leaves a reviewed cycle out of the forecast', async () => {
    clock.set('2027-05-30T12:00:00Z');
    const user = await newPerson(stack);
    await logFlow(user, ['2027-01-04', '2027-02-01', '2027-03-01', '2027-04-26', '2027-05-24']);
    await user.patch('/cycle-days/2027-03-01/review', { isCycleExcluded: true });
    assert.equal((await getCycleLog(user)).forecast.nextStart, '2027-06-21');
  });

  it('keeps a cycle out after its first day is cleared', async () => {
    clock.set('2027-05-30T12:00:00Z');
    const user = await newPerson(stack);
    await logFlow(user, ['2027-01-05', '2027-02-02', '2027-03-01', '2027-03-02', '2027-05-24']);
    await user.patch('/cycle-days/2027-03-01/review', { isCycleExcluded: true });
    await user.delete('/cycle-days/2027-03-01');
    assert.equal((await getCycleLog(user)).forecast.cycleLength, 28);
  });

  it('lists only the days changed after a version', async () => {
    const user = await newPerson(stack);
    await logFlow(user, ['2027-03-01', '2027-03-02']);
    const { version } = await getCycleLog(user);
    await user.patch('/cycle-days/2027-03-01', { note: 'Edited' });
    const { items } = await user.get(`/cycle-days?changedAfter=${version}`);
    assert.deepEqual(
      items.map(({ date }) => date),
      ['2027-03-01'],
    );
  });

  it('lets the owner clear a day', async () => {
    const user = await newPerson(stack);
    await logFlow(user, [DATE]);
    await user.delete(`/cycle-days/${DATE}`);
    assert.deepEqual((await getCycleLog(user)).items, []);
  });

  describe('across time zones', () => {
    const ZONES = { anaTimeZone: 'Asia/Tokyo', benTimeZone: 'America/Los_Angeles' };

    it('shows a day logged at 00:30 on 1 March in Tokyo as 1 March in Los Angeles', async () => {
      clock.set('2027-03-01T00:30:00+09:00');
      const { ana, ben } = await createProxyCouple(stack, ZONES);
      await logFlow(ana, ['2027-03-01']);
      assert.equal((await getCycleLog(ben, ana)).items[0].date, '2027-03-01');
    });

    it("accepts the owner's today from a proxy for whom it is tomorrow", async () => {
      clock.set('2027-03-01T00:30:00+09:00');
      const { ana, ben } = await createProxyCouple(stack, ZONES);
      const day = await ben.post('/cycle-days', { ownerId: ana.id, date: '2027-03-01' });
      assert.equal(day.date, '2027-03-01');
    });

    it("refuses a day after the owner's today", async () => {
      clock.set('2027-02-28T23:30:00+09:00');
      const { ana } = await createProxyCouple(stack, ZONES);
      await assertRefused(
        ana.send('POST', '/cycle-days', { date: '2027-03-01' }),
        422,
        /not begun/,
      );
    });
  });

  describe('in proxy mode', () => {
    it('records who logged the day', async () => {
      const { ana, ben } = await createProxyCouple(stack);
      await ben.post('/cycle-days', { ownerId: ana.id, date: DATE, flow: 'heavy' });
      const [{ ownerId, loggedBy }] = (await getCycleLog(ana)).items;
      assert.deepEqual([ownerId, loggedBy], [ana.id, ben.id]);
    });

    it("keeps the owner's note when the proxy logs the same day", async () => {
      const { ana, ben } = await createProxyCouple(stack);
      await Promise.all([
        ana.post('/cycle-days', { date: DATE, note: 'Mine' }),
        ben.post('/cycle-days', { ownerId: ana.id, date: DATE, flow: 'heavy' }),
      ]);
      const { items } = await getCycleLog(ana);
      assert.deepEqual(
        items.map(({ flow, note }) => [flow, note]),
        [['heavy', 'Mine']],
      );
    });

    it('refuses a partner whose proxy mode is off', async () => {
      const { ana, ben } = await createProxyCouple(stack);
      await ben.patch('/me', { proxyMode: false });
      const response = ben.send('POST', '/cycle-days', { ownerId: ana.id, date: DATE });
      await assertRefused(response, 403, /proxy mode/);
    });

    it('does not let the proxy clear a day', async () => {
      const { ana, ben } = await createProxyCouple(stack);
      await logFlow(ana, [DATE]);
      await assertRefused(ben.send('DELETE', `/cycle-days/${DATE}?ownerId=${ana.id}`), 403, /Only/);
    });

    it('is refused to an account that is not male', async () => {
      const { ana } = await createProxyCouple(stack);
      await assertRefused(ana.send('PATCH', '/me', { proxyMode: true }), 422, /male accounts/);
    });

    it('ends when the gender changes', async () => {
      const { ben } = await createProxyCouple(stack);
      assert.equal((await ben.patch('/me', { gender: 'other' })).user.proxyMode, false);
    });
  });

  describe('with partner viewing off', () => {
    async function createPrivateLog() {
      const couple = await createProxyCouple(stack);
      await logFlow(couple.ana, [DATE]);
      await couple.ana.patch('/me', { partnerCanViewCycle: false });
      return couple;
    }

    it("refuses the partner's reads", async () => {
      const { ana, ben } = await createPrivateLog();
      await assertRefused(ben.send('GET', `/cycle-days?ownerId=${ana.id}`), 403, /private/);
    });

    it("refuses the partner's writes alike for logged and unlogged days", async () => {
      const { ana, ben } = await createPrivateLog();
      for (const date of [DATE, '2027-03-01']) {
        const changes = { ownerId: ana.id, date, flow: 'light' };
        await assertRefused(ben.send('POST', '/cycle-days', changes), 403, /private/);
        await assertRefused(ben.send('PATCH', `/cycle-days/${date}`, changes), 403, /private/);
      }
    });

    it("refuses a replay of the partner's earlier write", async () => {
      const { ana, ben } = await createProxyCouple(stack);
      const sendWrite = () =>
        ben.send(
          'POST',
          '/cycle-days',
          { ownerId: ana.id, date: DATE },
          { 'idempotency-key': 'a' },
        );
      await sendWrite();
      await ana.patch('/me', { partnerCanViewCycle: false });
      await assertRefused(sendWrite(), 403, /private/);
    });

    it('sends the partner no live message about a change', async () => {
      const { ana, ben } = await createPrivateLog();
      const { messages } = await listenAs(stack, ben);
      await logFlow(ana, ['2027-03-10']);
      await ana.post('/wish-items', { text: 'Sent after the change' });
      await waitUntil(() =>
        assert.deepEqual(messages, [{ type: 'changed', resources: ['wish-items'] }]),
      );
    });

    it("leaves the log out of the partner's export", async () => {
      const { ben } = await createPrivateLog();
      assert.deepEqual((await ben.get('/export')).cycleDays, []);
    });
  });
});
