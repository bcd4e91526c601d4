export { createPeopleRepository } from './repository.js';
export { accountSchema, coupleSchema, peopleRoutes } from './routes.js';
export { describeAccount, findOrAddUser, formCouple, lockUsers } from './service.js';
