import { getWallClock, parseOccasionId } from '@kissmile/core';

/**
 * Returns the first of `openOccasions` that has none of `sentCards` in its current window and is
 * not the birthday of `userId`, or undefined.
 */
export function findSuggestedOccasion(openOccasions, { sentCards, userId, timeZone }) {
  function isOwnBirthday({ id }) {
    const { kind, refId } = parseOccasionId(id);
    return kind === 'birthday' && refId === userId;
  }
  const hasSentCard = ({ id, opensOn }) =>
    sentCards.some(
      ({ occasion, sentAt }) => occasion === id && getWallClock(sentAt, timeZone).date >= opensOn,
    );
  return openOccasions.find((occasion) => !isOwnBirthday(occasion) && !hasSentCard(occasion));
}
