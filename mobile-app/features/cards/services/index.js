export { cardOutcomes, createCardListQuery, createCardQuery } from './cardQueries.js';
export {
  applyUnsentReads,
  createCardReadWrite,
  createCardSendWrite,
  listUnsentCards,
} from './cardWrites.js';
export { findSuggestedOccasion } from './suggestedOccasion.js';
