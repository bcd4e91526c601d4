import { createShoppingTask } from '@kissmile/core';
import { announceToCouple } from '../../support/announce.js';
import { saveItemCategory } from '../item-categories/index.js';
import { replaceAttachedPhoto } from '../photos/index.js';
import { rewardPurchase } from '../rewards/index.js';

export const shoppingKind = {
  notificationKinds: {
    request: 'shopping_requested',
    edit: 'shopping_edited',
    accept: 'shopping_accepted',
    buy: 'shopping_bought',
    decline: 'shopping_declined',
    cancel: 'shopping_cancelled',
  },
  createTask: createShoppingTask,
  serializeTask: (task) => ({ ...task, photoUrl: task.photoId && `/photos/${task.photoId}` }),

  async applyStepEffects(db, caller, { step, task, previousTask }) {
    if (step.action === 'buy') return rewardPurchase(db, task);
    if (step.action === 'request' || step.action === 'edit') {
      await replaceAttachedPhoto(db, caller, previousTask?.photoId ?? null, task.photoId);
    }
    if (step.action === 'request' || task.category !== previousTask.category) {
      await saveItemCategory(db, caller, task.item, task.category);
      await announceToCouple(db, caller, ['item-categories']);
    }
    return {};
  },
};
