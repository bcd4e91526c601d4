import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDoneWishQuery,
  createOpenWishQuery,
  createWishAddWrite,
  createWishDeleteWrite,
  createWishDoneWrite,
  createWishUpdateWrite,
  selectWishItems,
} from '@kissmile/mobile-app/features/wish-list/services/index.js';
import { itemsOf } from '@kissmile/mobile-app/services/pages.js';
import fc from 'fast-check';
import { phoneOf } from '../support/headless-phone.js';
import { addWishItems, listWishTexts } from '../support/shopping.js';
import { newCouple, stackForSuite } from '../support/stack.js';

const stack = stackForSuite({ inMemory: true });

/** Signs `user` in on a headless phone, and returns that phone with its wish list loaded. */
async function openWishList(testContext, user) {
  const phone = await phoneOf(testContext, stack, user);
  const { api, cache, outbox } = phone.account();
  const openQuery = { ...createOpenWishQuery(api), staleTime: 0 };
  const doneQuery = { ...createDoneWishQuery(api), staleTime: 0 };

  function getItems() {
    const openItems = cache.client.getQueryData(openQuery.queryKey);
    const doneItems = itemsOf(cache.client.getQueryData(doneQuery.queryKey));
    return selectWishItems([...openItems, ...doneItems], phone.outbox().waiting);
  }

  function getTexts() {
    const { openItems, doneItems } = getItems();
    return {
      open: openItems.map(({ text }) => text),
      done: doneItems.map(({ text }) => text).sort(),
    };
  }

  const refetchLists = () =>
    Promise.all([cache.client.fetchQuery(openQuery), cache.client.fetchInfiniteQuery(doneQuery)]);

  async function restoreNetwork() {
    phone.set({ network: 'online' });
    await phone.allSent();
  }

  await refetchLists();
  return { ...phone, queueWrite: outbox.add, getItems, getTexts, refetchLists, restoreNetwork };
}

async function createList(testContext) {
  const couple = await newCouple(stack);
  const [tea, cola, juice] = await addWishItems(couple.ana, ['tea', 'cola', 'juice']);
  return { ...couple, tea, cola, juice, benPhone: await openWishList(testContext, couple.ben) };
}

describe('the wish list offline', () => {
  it("merges one partner's move and add with the other's offline tick", async (t) => {
    const { ana, ben, cola, juice, benPhone } = await createList(t);
    const anaPhone = await openWishList(t, ana);
    benPhone.set({ network: 'airplane' });

    await anaPhone.queueWrite(createWishUpdateWrite(juice, { afterId: null }));
    await anaPhone.queueWrite(createWishAddWrite(anaPhone.me(), { text: 'water' }));
    await anaPhone.allSent();
    await benPhone.queueWrite(createWishDoneWrite(cola, ben.id, true));
    await benPhone.restoreNetwork();

    for (const phone of [anaPhone, benPhone]) {
      await phone.refetchLists();
      assert.deepEqual(phone.getTexts(), { open: ['juice', 'tea', 'water'], done: ['cola'] });
    }
  });

  it('keeps two ticks when the refetch answers before they are replayed', async (t) => {
    const { ana, ben, tea, cola, benPhone } = await createList(t);
    benPhone.set({ network: 'airplane' });
    for (const item of [tea, cola])
      await benPhone.queueWrite(createWishDoneWrite(item, ben.id, true));
    await addWishItems(ana, ['water']);

    stack.faults.set({ kind: 'fail' });
    benPhone.set({ network: 'online' });
    await benPhone.refetchLists();
    assert.deepEqual(await listWishTexts(ana, { done: true }), []);
    assert.deepEqual(benPhone.getTexts(), { open: ['juice', 'water'], done: ['cola', 'tea'] });
  });

  it('notifies the partner once for each tick, although a response is lost', async (t) => {
    const { ana, ben, tea, cola, benPhone } = await createList(t);
    benPhone.set({ network: 'airplane' });
    for (const item of [tea, cola])
      await benPhone.queueWrite(createWishDoneWrite(item, ben.id, true));

    stack.faults.set({ kind: 'drop-reply', times: 1, hits: ({ method }) => method === 'PATCH' });
    await benPhone.restoreNetwork();
    const { items } = await ana.get('/notifications');
    assert.deepEqual(
      items.map(({ subject }) => subject),
      ['cola', 'tea'],
    );
  });

  it('reports no refusal for deleting an item that the partner has deleted', async (t) => {
    const { ana, tea, benPhone } = await createList(t);
    await ana.delete(`/wish-items/${tea.id}`);
    await benPhone.queueWrite(createWishDeleteWrite(tea));
    await benPhone.allSent();
    assert.deepEqual(benPhone.refusals(), []);
  });

  it('keeps the typed text of an edit to an item that the partner has deleted', async (t) => {
    const { ana, tea, benPhone } = await createList(t);
    await ana.delete(`/wish-items/${tea.id}`);
    await benPhone.queueWrite(createWishUpdateWrite(tea, { text: 'green tea' }));
    await benPhone.allSent();
    assert.deepEqual(benPhone.outbox().refused[0].typed, { text: 'green tea' });
  });

  it('shows, before sending, the list that the server ends up with', async (t) => {
    const { ben, benPhone } = await createList(t);
    let addedCount = 0;

    function createWrite({ operation, itemIndex, anchorIndex }) {
      const { openItems, doneItems } = benPhone.getItems();
      const items = [...openItems, ...doneItems];
      const item = items[itemIndex % items.length];
      if (operation === 'add' || !item)
        return createWishAddWrite(benPhone.me(), { text: `item ${addedCount++}` });
      if (operation === 'toggle') return createWishDoneWrite(item, ben.id, !item.done);
      if (operation === 'delete') return createWishDeleteWrite(item);
      const anchorIds = [null, ...openItems.map(({ id }) => id).filter((id) => id !== item.id)];
      return createWishUpdateWrite(item, { afterId: anchorIds[anchorIndex % anchorIds.length] });
    }

    const anyOperation = fc.record({
      operation: fc.constantFrom('add', 'toggle', 'delete', 'move', 'move'),
      itemIndex: fc.nat(99),
      anchorIndex: fc.nat(99),
    });
    const property = fc.asyncProperty(
      fc.array(anyOperation, { minLength: 5 }),
      async (operations) => {
        await benPhone.refetchLists();
        benPhone.set({ network: 'airplane' });
        for (const operation of operations) await benPhone.queueWrite(createWrite(operation));
        const shownOffline = benPhone.getTexts();
        await benPhone.restoreNetwork();

        const open = await listWishTexts(ben, { done: false });
        const done = (await listWishTexts(ben, { done: true })).sort();
        assert.deepEqual(shownOffline, { open, done });
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });
});
