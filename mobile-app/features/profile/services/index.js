export {
  createProfilesQuery,
  createThemeWrite,
  ME_KEY,
  meQuery,
  nameOf,
  profileOutcomes,
  profileWrite,
  applyUnsentAccountWrites,
} from './profileService.js';
