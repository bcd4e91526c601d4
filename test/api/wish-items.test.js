import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { coinAmounts, notificationKinds } from '../support/rides.js';
import {
  addWishItems,
  listWishTexts,
  requestPurchase,
  updateWishItem,
} from '../support/shopping.js';
import { newCouple, NOON, stackForSuite } from '../support/stack.js';

const stack = stackForSuite();

async function createList() {
  const couple = await newCouple(stack);
  const [tea, cola, juice] = await addWishItems(couple.ana, ['tea', 'cola', 'juice']);
  return { ...couple, tea, cola, juice };
}

const listOpenTexts = (user) => listWishTexts(user, { done: false });

describe('the wish list', () => {
  it('appends new items', async () => {
    const { ben } = await createList();
    assert.deepEqual(await listOpenTexts(ben), ['tea', 'cola', 'juice']);
  });

  it('pages open items by order', async () => {
    const { ben } = await createList();
    const { nextCursor } = await ben.get('/wish-items?done=false&limit=2');
    const { items } = await ben.get(`/wish-items?done=false&limit=2&cursor=${nextCursor}`);
    assert.deepEqual(
      items.map(({ text }) => text),
      ['juice'],
    );
  });

  it('pages done items by the latest tick', async () => {
    const { ben, tea, cola, juice } = await createList();
    for (const item of [cola, juice, tea]) await updateWishItem(ben, item, { done: true });
    const { nextCursor } = await ben.get('/wish-items?done=true&limit=1');
    const { items } = await ben.get(`/wish-items?done=true&cursor=${nextCursor}`);
    assert.deepEqual(
      items.map(({ text }) => text),
      ['juice', 'cola'],
    );
  });

  it("keeps both partners' concurrent edits to different fields", async () => {
    const { ana, ben, tea } = await createList();
    await Promise.all([
      updateWishItem(ana, tea, { text: 'green tea' }),
      updateWishItem(ben, tea, { category: 'drinks' }),
    ]);
    const [{ text, category }] = (await ana.get('/wish-items')).items;
    assert.deepEqual([text, category], ['green tea', 'drinks']);
  });

  it('lets either partner delete an item', async () => {
    const { ana, ben, cola } = await createList();
    await ben.delete(`/wish-items/${cola.id}`);
    assert.deepEqual(await listOpenTexts(ana), ['tea', 'juice']);
  });

  it("refuses a create with the id of another couple's item", async () => {
    const { tea } = await createList();
    const { ana: stranger } = await newCouple(stack);
    const response = stranger.send('POST', '/wish-items', { id: tea.id, text: 'mine' });
    await assertRefused(response, 409, /already exists/);
  });
});

describe('ticking a wish item', () => {
  it('records who bought it', async () => {
    const { ana, ben, tea } = await createList();
    const { addedBy, doneBy } = await updateWishItem(ben, tea, { done: true });
    assert.deepEqual([addedBy, doneBy], [ana.id, ben.id]);
  });

  it('counts from the time of the tap', async () => {
    const { ben, tea } = await createList();
    assert.equal((await updateWishItem(ben, tea, { done: true, at: NOON })).doneAt, NOON);
  });

  it('notifies the partner, naming the item', async () => {
    const { ana, ben, tea } = await createList();
    await updateWishItem(ben, tea, { done: true });
    const [{ kind, subject }] = (await ana.get('/notifications')).items;
    assert.deepEqual([kind, subject], ['wish_done', 'tea']);
  });

  it('pays nothing', async () => {
    const { ben, tea } = await createList();
    await updateWishItem(ben, tea, { done: true });
    assert.deepEqual(await coinAmounts(ben), []);
  });

  it('changes nothing and notifies no one if it is already done', async () => {
    const { ana, ben, tea } = await createList();
    const ticked = await updateWishItem(ben, tea, { done: true });
    assert.deepEqual(await updateWishItem(ana, tea, { done: true }), ticked);
    assert.deepEqual(await notificationKinds(ben), []);
  });

  it('is undone to the same position', async () => {
    const { ben, cola } = await createList();
    await updateWishItem(ben, cola, { done: true });
    await updateWishItem(ben, cola, { done: false });
    assert.deepEqual(await listOpenTexts(ben), ['tea', 'cola', 'juice']);
  });

  it('has its notification deleted by an undo', async () => {
    const { ana, ben, cola } = await createList();
    await updateWishItem(ben, cola, { done: true });
    await updateWishItem(ben, cola, { done: false });
    assert.deepEqual(await notificationKinds(ana), []);
  });

  it('has its notification deleted with the item', async () => {
    const { ana, ben, cola } = await createList();
    await updateWishItem(ben, cola, { done: true });
    await ben.delete(`/wish-items/${cola.id}`);
    assert.deepEqual(await notificationKinds(ana), []);
  });

  it("is not undone by the undo of the partner's own, later tick", async () => {
    const { ana, ben, cola } = await createList();
    await updateWishItem(ana, cola, { done: true });
    await updateWishItem(ben, cola, { done: true });
    const item = await updateWishItem(ben, cola, { done: false, expectedDoneBy: ben.id });
    assert.equal(item.doneBy, ana.id);
  });
});

describe('moving a wish item', () => {
  it('changes only the moved item', async () => {
    const { ana, tea, cola, juice } = await createList();
    const moved = await updateWishItem(ana, juice, { afterId: tea.id });
    assert.deepEqual((await ana.get('/wish-items')).items, [tea, moved, cola]);
  });

  it('leaves it in place if the anchor was deleted', async () => {
    const { ana, tea, juice } = await createList();
    await ana.delete(`/wish-items/${juice.id}`);
    await updateWishItem(ana, tea, { afterId: juice.id });
    assert.deepEqual(await listOpenTexts(ana), ['tea', 'cola']);
  });

  it('keeps working after the gap between two orders is used up', async () => {
    const { ana, tea, cola, juice } = await createList();
    for (let moveCount = 0; moveCount < 60; moveCount++) {
      const [moved, other] = moveCount % 2 === 0 ? [juice, cola] : [cola, juice];
      await updateWishItem(ana, moved, { afterId: tea.id });
      assert.deepEqual(await listOpenTexts(ana), ['tea', moved.text, other.text]);
    }
  });
});

describe('the default category of a wish item', () => {
  const addAndGetCategory = async (user, text) =>
    (await user.post('/wish-items', { text })).category;

  it('is "other" for a new text', async () => {
    const { ana } = await newCouple(stack);
    assert.equal(await addAndGetCategory(ana, 'tea'), 'other');
  });

  it('is the one last chosen, regardless of case and spaces', async () => {
    const { ana, ben } = await newCouple(stack);
    const item = await ana.post('/wish-items', { text: 'Oat milk', category: 'groceries' });
    await updateWishItem(ana, item, { category: 'drinks' });
    assert.equal(await addAndGetCategory(ben, ' OAT  MILK'), 'drinks');
  });

  it('survives the correction of a typo', async () => {
    const { ana } = await newCouple(stack);
    await ana.post('/wish-items', { text: 'milk', category: 'groceries' });
    await updateWishItem(ana, await ana.post('/wish-items', { text: 'mlik' }), { text: 'milk' });
    assert.equal(await addAndGetCategory(ana, 'milk'), 'groceries');
  });

  it("survives an edit of an older request's quantity", async () => {
    const { ana } = await newCouple(stack);
    const { id } = await requestPurchase(ana, { item: 'milk', category: 'drinks' });
    await ana.post('/wish-items', { text: 'milk', category: 'groceries' });
    await ana.patch(`/tasks/${id}`, { action: 'edit', qty: 3 });
    assert.equal(await addAndGetCategory(ana, 'milk'), 'groceries');
  });

  it('outlives the item that it was chosen for', async () => {
    const { ana } = await newCouple(stack);
    const { id } = await ana.post('/wish-items', { text: 'soap', category: 'toiletries' });
    await ana.delete(`/wish-items/${id}`);
    assert.equal(await addAndGetCategory(ana, 'soap'), 'toiletries');
  });

  it('is also learned from shopping requests', async () => {
    const { ana } = await newCouple(stack);
    await requestPurchase(ana, { item: 'Aspirin', category: 'medicine' });
    assert.equal(await addAndGetCategory(ana, 'aspirin'), 'medicine');
  });

  it('is not shared between couples', async () => {
    await requestPurchase((await newCouple(stack)).ana, { item: 'Aspirin', category: 'medicine' });
    assert.equal(await addAndGetCategory((await newCouple(stack)).ana, 'Aspirin'), 'other');
  });
});
