/** The schema's ON DELETE rules, by referenced table. Each entry is "table.field". */
const REFERENCES = {
  users: {
    cascade: [
      'cards.senderId',
      'coinEntries.userId',
      'coupons.giverId',
      'cycleDays.ownerId',
      'events.createdBy',
      'formerMembers.userId',
      'invites.userId',
      'itemCategories.chosenBy',
      'medals.userId',
      'notifications.userId',
      'photos.uploaderId',
      'places.ownerId',
      'receipts.userId',
      'redemptions.redeemerId',
      'rideTotals.userId',
      'sessions.userId',
      'tasks.requesterId',
      'wishItems.addedBy',
    ],
    setNull: [
      'cards.recipientId',
      'cycleDays.loggedBy',
      'events.updatedBy',
      'redemptions.giverId',
      'tasks.cancelledBy',
      'tasks.helperId',
      'wishItems.doneBy',
    ],
  },
  couples: {
    cascade: [
      'cards.coupleId',
      'coupons.coupleId',
      'events.coupleId',
      'formerMembers.coupleId',
      'itemCategories.coupleId',
      'notifications.coupleId',
      'photos.coupleId',
      'receipts.coupleId',
      'redemptions.coupleId',
      'tasks.coupleId',
      'wishItems.coupleId',
    ],
    setNull: [],
  },
  coupons: { cascade: [], setNull: ['redemptions.couponId'] },
  tasks: { cascade: ['notifications.taskId', 'routePoints.taskId'], setNull: [] },
};

const splitReference = (reference) => reference.split('.');

export async function deleteWithCascade(tables, tableName, where) {
  const { cascade = [], setNull = [] } = REFERENCES[tableName] ?? {};
  for (const { id } of await tables[tableName].all(where)) {
    for (const [childName, field] of cascade.map(splitReference))
      await deleteWithCascade(tables, childName, { [field]: id });
    for (const [childName, field] of setNull.map(splitReference))
      await tables[childName].update({ [field]: id }, { [field]: null });
  }
  await tables[tableName].remove(where);
}
