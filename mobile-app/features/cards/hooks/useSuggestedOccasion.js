import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { findSuggestedOccasion } from '../services/index.js';
import { useCardList } from './useCards.js';

/** Returns the one of `openOccasions` to write for next. Undefined until the sent cards are known. */
export function useSuggestedOccasion(openOccasions) {
  const { user } = useMe();
  const { timeZone } = useLocale();
  const { query, cards: sentCards } = useCardList('sent');
  if (!query.data) return undefined;
  return findSuggestedOccasion(openOccasions, { sentCards, userId: user.id, timeZone });
}
