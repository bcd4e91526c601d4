import { deleteWithCascade } from './foreign-keys.js';

export function createCouponRepository(tables) {
  const { coupons } = tables;
  return {
    addIfNew: coupons.insertIfNew,
    lock: (id) => coupons.find({ id }),
    update: (id, changes) => coupons.update({ id }, changes),
    delete: (id) => deleteWithCascade(tables, 'coupons', { id }),
    count: async (coupleId, giverId) => ({
      couponCount: (await coupons.all({ coupleId, giverId })).length,
    }),
    list: (coupleId, page) => coupons.newestFirst({ coupleId }, 'createdAt', page),
  };
}

export const createRedemptionRepository = ({ redemptions }) => ({
  addIfNew: redemptions.insertIfNew,
  find: (id) => redemptions.find({ id }),
  lock: (id) => redemptions.find({ id }),
  update: (id, changes) => redemptions.update({ id }, changes),
  async cancelOwed(coupleId, endedAt) {
    const owed = await redemptions.all({ coupleId, state: 'owed' });
    return Promise.all(
      owed.map(({ id }) => redemptions.update({ id }, { state: 'cancelled', endedAt })),
    );
  },
  clearTitlesBy: (giverId) => redemptions.update({ giverId }, { title: '' }),
  listByIds: (coupleId, ids) =>
    redemptions.all((row) => row.coupleId === coupleId && ids.includes(row.id)),
  listAll: (coupleId, page) => redemptions.newestFirst({ coupleId }, 'redeemedAt', page),
  listOwed: (coupleId, page) =>
    redemptions.newestFirst({ coupleId, state: 'owed' }, 'redeemedAt', page),
});
