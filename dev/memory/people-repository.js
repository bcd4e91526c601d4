import { deleteWithCascade } from './foreign-keys.js';

export function createPeopleRepository(tables) {
  const { users, couples, formerMembers } = tables;
  const findActiveCouple = (id) => couples.find({ id, endedAt: null });

  return {
    addUserIfNew: async (user) =>
      !(await users.find({ authId: user.authId })) && users.insertIfNew(user),
    findUser: (id) => users.find({ id }),
    findUserByAuthId: (authId) => users.find({ authId }),
    listMembers: (coupleId) => users.all({ coupleId }),
    lockUsers: (ids) => users.all(({ id }) => ids.includes(id)),
    acquireAdvisoryLock: async () => {},
    updateUser: (id, changes) => users.update({ id }, changes),
    deleteUser: (id) => deleteWithCascade(tables, 'users', { id }),
    addCouple: couples.insert,
    findCouple: (id) => couples.find({ id }),
    lockCouple: (id) => couples.find({ id }),
    lockActiveCoupleShared: findActiveCouple,
    lockActiveCoupleExclusive: findActiveCouple,
    updateCouple: (id, changes) => couples.update({ id }, changes),
    deleteCouple: (id) => deleteWithCascade(tables, 'couples', { id }),
    addFormerMember: formerMembers.insert,
    findFormerMember: (coupleId) => formerMembers.find({ coupleId }),
    async listFormerCouples(userId) {
      const coupleIds = (await formerMembers.all({ userId })).map(({ coupleId }) => coupleId);
      const ascending = await couples.listAscending(({ id }) => coupleIds.includes(id), 'endedAt');
      return ascending.reverse();
    },
  };
}
