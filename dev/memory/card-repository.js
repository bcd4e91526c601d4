export function createCardRepository({ cards, events }) {
  const createDeliveredFilter = (coupleId, recipientId, instant) => (card) =>
    card.coupleId === coupleId && card.recipientId === recipientId && card.deliverAt <= instant;

  return {
    addIfNew: cards.insertIfNew,
    find: (id) => cards.find({ id }),
    update: (id, changes) => cards.update({ id }, changes),
    markNotified: (id) => cards.update({ id, isNotified: false }, { isNotified: true }),
    async clearUndeliveredRecipients(coupleId, instant) {
      const isUndelivered = (card) => card.coupleId === coupleId && card.deliverAt > instant;
      await cards.update(isUndelivered, { recipientId: null });
      return cards.all(isUndelivered);
    },
    async clearOccasionsOf(coupleId, userId) {
      await cards.update({ coupleId, occasion: `birthday:${userId}` }, { occasion: 'birthday' });
      const changes = { occasion: 'event', occasionTitle: null };
      for (const { id } of await events.all({ createdBy: userId }))
        await cards.update({ coupleId, occasion: `event:${id}` }, changes);
    },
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
