export { createPeopleRepository } from './repository.js';
export { accountSchema, coupleSchema } from './schemas.js';
export {
  describeAccount,
  findOrAddUser,
  formCouple,
  getCoupleDeletionTime,
  listExportableCouples,
  lockUsers,
} from './service.js';
