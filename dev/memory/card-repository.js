export function createCardRepository({ cards }) {
  const createDeliveredFilter = (coupleId, recipientId, instant) => (card) =>
    card.coupleId === coupleId && card.recipientId === recipientId && card.deliverAt <= instant;

  return {
    addIfNew: cards.insertIfNew,
    find: (id) => cards.find({ id }),
    update: (id, changes) => cards.update({ id }, changes),
    markNotified: (id) => cards.update({ id, isNotified: false }, { isNotified: true }),
    listDelivered: (coupleId, recipientId, instant, page) =>
      cards.newestFirst(createDeliveredFilter(coupleId, recipientId, instant), 'deliverAt', page),
    async countUnread(coupleId, recipientId, instant) {
      const delivered = await cards.all(createDeliveredFilter(coupleId, recipientId, instant));
      return { unreadCount: delivered.filter(({ readAt }) => !readAt).length };
    },
    listSent: (coupleId, senderId, page) =>
      cards.newestFirst({ coupleId, senderId }, 'sentAt', page),
  };
}
