import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { HOUR_MS, LIMITS } from '@kissmile/core';
import { createEventsQuery } from '@kissmile/mobile-app/features/calendar/services/index.js';
import { createQueryClient } from '@kissmile/mobile-app/services/queryCache.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

describe('refetching cached events', () => {
  const stack = stackForSuite();
  let ana;
  let client;
  let dinner;
  let downloadedTitles;

  const addEvent = (title) => ana.post('/events', { title, startAt: '2027-03-12' });

  const api = {
    async get(path, params) {
      const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
      const page = await ana.get(`${path}?${query}`);
      downloadedTitles.push(...page.items.map(({ title }) => title));
      return page;
    },
  };

  async function fetchTitles() {
    downloadedTitles = [];
    const events = await client.fetchQuery({ ...createEventsQuery(api), staleTime: 0 });
    return events.map(({ title }) => title).sort();
  }

  beforeEach(async () => {
    ({ ana } = await newCouple(stack));
    client = createQueryClient();
    dinner = await addEvent('Dinner');
    await addEvent('Walk');
    await fetchTitles();
  });

  it('downloads none if nothing changed', async () => {
    await fetchTitles();
    assert.deepEqual(downloadedTitles, []);
  });

  it('downloads only an edited one', async () => {
    await ana.patch(`/events/${dinner.id}`, { title: 'Lunch' });
    assert.deepEqual(await fetchTitles(), ['Lunch', 'Walk']);
    assert.deepEqual(downloadedTitles, ['Lunch']);
  });

  it('drops a deleted one, although another took its place', async () => {
    await ana.delete(`/events/${dinner.id}`);
    await addEvent('Call');
    assert.deepEqual(await fetchTitles(), ['Call', 'Walk']);
  });

  it('finds an edit made by a server whose clock is behind', async () => {
    clock.advance(-HOUR_MS);
    await ana.patch(`/events/${dinner.id}`, { title: 'Lunch' });
    clock.advance(HOUR_MS);
    assert.deepEqual(await fetchTitles(), ['Lunch', 'Walk']);
  });

  it('finds more new ones than fit a page', async () => {
    const addedCount = LIMITS.defaultPageSize + 1;
    for (let index = 0; index < addedCount; index++) await addEvent(`Call ${index}`);
    assert.equal((await fetchTitles()).length, 2 + addedCount);
  });
});
