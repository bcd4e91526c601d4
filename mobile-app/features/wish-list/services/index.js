export { selectWishItems } from './wishOverlay.js';
export { createDoneWishQuery, createOpenWishQuery, wishOutcomes } from './wishQueries.js';
export {
  createWishAddWrite,
  createWishDeleteWrite,
  createWishDoneWrite,
  createWishUpdateWrite,
} from './wishWrites.js';
