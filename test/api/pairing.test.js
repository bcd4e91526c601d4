import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@kissmile/core';
import { assertRefused } from '../support/refusals.js';
import { clock, newCouple, newPerson, stackForSuite } from '../support/stack.js';

describe('pairing and profile', () => {
  const stack = stackForSuite();
  const people = (count) => Promise.all(Array.from({ length: count }, () => newPerson(stack)));
  const codeOf = async (person) => (await person.post('/pair/invite')).inviteCode;
  const enter = (person, code) => person.send('POST', '/pair', { code });

  it("shows each their partner, without the partner's address", async () => {
    const { ana, ben, couple } = await newCouple(stack);
    const [hers, his] = [await ana.get('/me'), await ben.get('/me')];
    assert.deepEqual([hers.partner.nickname, his.partner.nickname], ['Ben', 'Ana']);
    assert.deepEqual([hers.couple, his.couple], [couple, couple]);
    assert.ok(!JSON.stringify(hers).includes(ben.email));
  });

  it('makes codes without look-alikes and reads them however they are typed', async () => {
    const [ana, ben] = await people(2);
    const code = await codeOf(ben);
    assert.match(code, /^[^ILO01a-z]{6}$/);
    assert.equal(
      (await enter(ana, ` ${code.slice(0, 3)} – ${code.slice(3)}`.toLowerCase())).status,
      200,
    );
  });

  it("refuses one's own code", async () => {
    const [ana] = await people(1);
    await assertRefused(enter(ana, await codeOf(ana)), 422, /your own code/);
  });

  it('keeps a code for 24 hours, then says that it expired, also once a new one exists', async () => {
    const [ana, ben] = await people(2);
    const code = await codeOf(ben);
    clock.advance(23 * HOUR_MS);
    assert.equal(await codeOf(ben), code);
    clock.advance(HOUR_MS);
    const renewed = await codeOf(ben);
    await assertRefused(enter(ana, code), 410, /^Code expired, ask for a new one$/);
    assert.equal((await enter(ana, renewed)).status, 200);
  });

  it("makes one couple of two who enter each other's codes at once", async () => {
    const [ana, ben] = await people(2);
    const [hers, his] = [await codeOf(ana), await codeOf(ben)];
    const answers = await Promise.all([enter(ana, his), enter(ben, hers)]);
    assert.equal(answers[0].body.couple.id, answers[1].body.couple.id);
  });

  it('lets one win when several enter the same code', async () => {
    const [ben, ...rivals] = await people(5);
    const code = await codeOf(ben);
    const answers = await Promise.all(rivals.map((rival) => enter(rival, code)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  });

  it('keeps a person in one couple', async () => {
    const { ana } = await newCouple(stack);
    await assertRefused(enter(ana, await codeOf(await newPerson(stack))), 409, /already paired/);
    await assertRefused(ana.send('POST', '/pair/invite'), 409, /already paired/);
  });

  it('takes 10 wrong codes an hour from an account, also when sent at once', async () => {
    const [ana, ben] = await people(2);
    const answers = await Promise.all(Array.from({ length: 25 }, () => enter(ana, 'ZZZZZZ')));
    assert.equal(answers.filter(({ status }) => status === 404).length, 10);
    await assertRefused(enter(ana, await codeOf(ben)), 429, /10 wrong codes/);
    clock.advance(HOUR_MS + 1000);
    assert.equal((await enter(ana, await codeOf(ben))).status, 200);
  });

  it('changes only the profile fields that are named', async () => {
    const [pat] = await people(1);
    await pat.patch('/me', { birthday: '1996-02-29' });
    const { user } = await pat.patch('/me', { nickname: `  ${'💖'.repeat(30)} ` });
    assert.deepEqual(
      [user.nickname, user.gender, user.birthday],
      ['💖'.repeat(30), 'other', '1996-02-29'],
    );
  });

  it('says what is wrong with a profile', async () => {
    const [pat] = await people(1);
    const change = (fields) => pat.send('PATCH', '/me', fields);
    await assertRefused(change({ nickname: ' \u200b ' }), 400, /nickname: Must not be empty/);
    await assertRefused(change({ nickname: 'x'.repeat(31) }), 400, /30 characters/);
    await assertRefused(change({ birthday: '1997-02-29' }), 400, /birthday/);
    await assertRefused(change({ birthday: '2027-03-11' }), 422, /future/);
    await assertRefused(change({ timeZone: 'Mars/Olympus' }), 400, /time zone/);
  });
});
