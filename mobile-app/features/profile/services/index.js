export {
  ME_KEY,
  meQuery,
  nameOf,
  profileOutcomes,
  profileWrite,
  withUnsentProfile,
} from './profileService.js';
