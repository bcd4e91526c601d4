import assert from 'node:assert/strict';
import { BOTTLE_DELAY_MS, toInstant } from '@kissmile/core';
import { eventually as waitUntil } from './eventually.js';

/** Sends a bottle whose tap is so old that its delivery job is due at once. */
export function sendDueBottle(sender) {
  const at = toInstant(Date.now() - BOTTLE_DELAY_MS);
  return sender.post('/cards', { kind: 'bottle', body: 'Guess who', at });
}

/** Resolves once `recipient` has exactly one notification for each of `bottles`. */
export const waitForBottles = (recipient, bottles) =>
  waitUntil(async () => {
    const { items } = await recipient.get('/notifications?limit=200');
    const notifications = items.filter(({ kind }) => kind === 'card_bottle');
    assert.deepEqual(
      notifications.map(({ refId }) => refId).sort(),
      bottles.map(({ id }) => id).sort(),
    );
  });
