export const createPhotoRepository = ({ photos }) => ({
  addIfNew: photos.insertIfNew,
  find: (id) => photos.find({ id }),
  listAttachedIds: (coupleId) => photos.all({ coupleId, expiresAt: null }),
  async markAttached(id, coupleId, uploaderId) {
    const photo = await photos.find({ id, coupleId, uploaderId });
    return photo?.expiresAt ? photos.update({ id }, { expiresAt: null }) : null;
  },
  extendExpiry: (id, expiresAt) =>
    photos.update((row) => row.id === id && row.expiresAt !== null, { expiresAt }),
  delete: (id) => photos.remove({ id }),
  deleteExpired: (instant) =>
    photos.remove(({ expiresAt }) => expiresAt !== null && expiresAt < instant),
});

export const createItemCategoryRepository = ({ itemCategories }) => ({
  upsert: itemCategories.put,
  find: (id) => itemCategories.find({ id }),
  deleteByCouple: (coupleId) => itemCategories.remove({ coupleId }),
  list: (coupleId, page) => itemCategories.newestFirst({ coupleId }, 'chosenAt', page),
});

const isAfterCursor = (item, cursor) =>
  item.order > cursor.order || (item.order === cursor.order && item.id > cursor.id);

export function createWishItemRepository({ wishItems }) {
  async function listPage(where, { cursor, limit }) {
    const items = await wishItems.listAscending(where, 'order');
    return items.filter((item) => isAfterCursor(item, cursor)).slice(0, limit + 1);
  }

  return {
    async appendIfNew(item, gap) {
      const lastItem = (await wishItems.listAscending({ coupleId: item.coupleId }, 'order')).at(-1);
      const order = lastItem ? lastItem.order + gap : 0;
      return (await wishItems.insertIfNew({ ...item, order })) ? { order } : null;
    },
    find: (id) => wishItems.find({ id }),
    lock: (id) => wishItems.find({ id }),
    update: (id, changes) => wishItems.update({ id }, changes),
    delete: (id) => wishItems.remove({ id }),
    shiftOrdersAfter: (coupleId, cursor, distance) =>
      wishItems.update(
        (item) => item.coupleId === coupleId && isAfterCursor(item, cursor),
        ({ order, version }) => ({ order: order + distance, version: version + 1 }),
      ),
    listIds: (coupleId) => wishItems.listAscending({ coupleId }, 'order'),
    listByIds: (ids) => wishItems.listAscending(({ id }) => ids.includes(id), 'order'),
    listAll: (coupleId, page) => listPage({ coupleId }, page),
    listOpen: (coupleId, page) => listPage({ coupleId, done: false }, page),
    listDone: (coupleId, page) => wishItems.newestFirst({ coupleId, done: true }, 'doneAt', page),
  };
}
