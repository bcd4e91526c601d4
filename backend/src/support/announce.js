/** Tells these people's open apps, at commit, which resources to fetch again. */
export const announce = (db, userIds, resources) =>
  db.live.publish({ to: userIds, message: { type: 'changed', resources } });

/** Announces to `member` and, if they are paired, to their partner. */
export const announceToCouple = (db, member, resources) =>
  announce(db, [member.id, member.partnerId].filter(Boolean), resources);
