import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatDaysUntil } from '@kissmile/mobile-app/features/calendar/services/countdownText.js';
import { findHomeOccurrence } from '@kissmile/mobile-app/features/calendar/services/homeOccurrence.js';
import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import { createEvent } from '../support/events.js';

describe("Home's countdown", () => {
  const findId = (events) =>
    findHomeOccurrence(events.map(createEvent), Date.parse('2027-03-10T12:00Z'), 'UTC').event.id;
  const birthday = { id: 'birthday', type: 'birthday', startAt: '1996-03-10', repeat: 'yearly' };
  const dinner = { id: 'dinner', startAt: '2027-03-10T19:00:00.000Z' };
  const dailyChore = { id: 'chore', startAt: '2027-03-01T20:00:00.000Z', repeat: 'daily' };
  const imminentChore = { ...dailyChore, startAt: '2027-03-01T12:30:00.000Z' };
  const trip = { id: 'trip', startAt: '2027-03-20' };

  it("prefers today's timed event to today's all-day event", () => {
    assert.equal(
      findId([
        { id: 'trip', startAt: '2027-03-10' },
        { id: 'dinner', startAt: '2027-03-10T19:00:00.000Z' },
      ]),
      'dinner',
    );
  });

  it('ignores a daily all-day event', () => {
    assert.equal(
      findId([
        { id: 'vitamins', startAt: '2027-03-01', repeat: 'daily' },
        { id: 'trip', startAt: '2027-03-20' },
      ]),
      'trip',
    );
  });

  it("prefers today's birthday to every other event", () => {
    assert.equal(findId([dinner, imminentChore, birthday]), 'birthday');
  });

  it("keeps today's timed anniversary after its start", () => {
    const anniversary = { id: 'wedding', type: 'anniversary', startAt: '2027-03-10T09:00:00.000Z' };
    assert.equal(findId([dinner, anniversary]), 'wedding');
  });

  it("prefers today's dinner to tomorrow's birthday", () => {
    assert.equal(findId([dinner, { ...birthday, startAt: '1996-03-11' }]), 'dinner');
  });

  it('looks past a daily timed event', () => {
    assert.equal(findId([dailyChore, trip]), 'trip');
  });

  it('shows a daily timed event in the hour before it starts', () => {
    assert.equal(findId([imminentChore, trip]), 'chore');
  });

  it('shows a daily timed event if there is no other', () => {
    assert.equal(findId([dailyChore]), 'chore');
  });

  for (const [language, expectedTexts] of [
    ['en', ['Today', 'Tomorrow', 'In 2 days']],
    ['fr', ['Aujourd’hui', 'Demain', 'Dans 2 jours']],
    ['zh-Hant', ['今天', '明天', '2 天後']],
  ]) {
    it(`names today and tomorrow in ${language}`, () => {
      const t = i18n.getFixedT(language);
      assert.deepEqual(
        [0, 1, 2].map((dayCount) => formatDaysUntil(t, dayCount)),
        expectedTexts,
      );
    });
  }
});
