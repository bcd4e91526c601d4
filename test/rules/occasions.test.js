import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { EVENT_DEFAULTS, getOccasions } from '@kissmile/core';
import { findSuggestedOccasion } from '@kissmile/mobile-app/features/cards/services/suggestedOccasion.js';

const ACCOUNT = {
  user: { id: 'ana', birthday: '1996-01-02' },
  partner: { id: 'ben', birthday: '1994-10-02' },
  couple: { startDate: '2024-09-14' },
};
const WEDDING = {
  ...EVENT_DEFAULTS,
  id: 'wedding',
  type: 'anniversary',
  startAt: '2025-06-12',
  allDay: true,
  repeat: 'yearly',
};
const DINNER = { ...WEDDING, id: 'dinner', type: 'date' };

const listOpenIds = (time, timeZone = 'UTC') =>
  getOccasions(ACCOUNT, [WEDDING, DINNER], time, timeZone).openOccasions.map(({ id }) => id);

describe('the holiday-card window', () => {
  it("runs from 11 February 00:00 to the end of 14 February, in the sender's zone", () => {
    const localTimes = ['10T23:59:59', '11T00:00:00', '14T23:59:59', '15T00:00:00'];
    assert.deepEqual(
      localTimes.map((localTime) => listOpenIds(`2027-02-${localTime}+09:00`, 'Asia/Tokyo')),
      [[], ['valentines'], ['valentines'], []],
    );
  });

  it('crosses the new year', () => {
    assert.deepEqual(listOpenIds('2027-12-30T00:00Z'), ['birthday:ana']);
  });

  it("opens for the partner's birthday", () => {
    assert.deepEqual(listOpenIds('2027-10-02T12:00Z'), ['birthday:ben']);
  });

  it("opens for the couple's anniversary", () => {
    assert.deepEqual(listOpenIds('2027-09-11T12:00Z'), ['anniversary']);
  });

  it('opens for events of the anniversary type only', () => {
    assert.deepEqual(listOpenIds('2027-06-10T12:00Z'), ['event:wedding']);
  });

  it('is next open a year later for a couple with no other occasion', () => {
    const account = { user: {}, partner: {}, couple: {} };
    assert.equal(
      getOccasions(account, [], '2027-02-11T00:00Z', 'UTC').nextOccasion.opensOn,
      '2028-02-11',
    );
  });
});

describe('the suggested occasion', () => {
  function findSuggestedId(openIds, sentCards = []) {
    const occasions = openIds.map((id) => ({ id, opensOn: '2027-02-11' }));
    return findSuggestedOccasion(occasions, { sentCards, userId: 'ana', timeZone: 'Asia/Tokyo' })
      ?.id;
  }

  it("is never the user's own birthday", () => {
    assert.equal(findSuggestedId(['birthday:ana', 'birthday:ben']), 'birthday:ben');
  });

  it("is the next one once a card is sent in the window, in the sender's zone", () => {
    const card = { occasion: 'valentines', sentAt: '2027-02-10T15:00:00.000Z' };
    assert.equal(findSuggestedId(['valentines', 'anniversary'], [card]), 'anniversary');
  });

  it("ignores last year's card", () => {
    const card = { occasion: 'valentines', sentAt: '2026-02-14T09:00:00.000Z' };
    assert.equal(findSuggestedId(['valentines'], [card]), 'valentines');
  });
});
