import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import {
  applyUnsentReads,
  createCardListQuery,
  createCardQuery,
  listUnsentCards,
} from '../services/index.js';

export function useCardList(box) {
  const query = useInfiniteQuery(createCardListQuery(useAccount().api, box));
  const waitingWrites = useWaitingWritesOfKind('card.');
  const serverCards = itemsOf(query.data) ?? [];
  if (box === 'inbox') return { query, cards: applyUnsentReads(serverCards, waitingWrites) };

  const savedIds = new Set(serverCards.map(({ id }) => id));
  const unsentCards = listUnsentCards(waitingWrites).filter(({ id }) => !savedIds.has(id));
  return { query, cards: [...unsentCards, ...serverCards] };
}

const countUnread = (cards) => cards.filter(({ readAt }) => !readAt).length;

/** The server's count, which covers every page, less the cards read here but not yet reported. */
export function useUnreadCardCount() {
  const { query, cards } = useCardList('inbox');
  if (!query.data) return 0;
  const unreportedReadCount = countUnread(itemsOf(query.data)) - countUnread(cards);
  return query.data.pages[0].unreadCount - unreportedReadCount;
}

export function useCard(id) {
  const { api, cache } = useAccount();
  const waitingWrites = useWaitingWritesOfKind('card.');
  const unsentCard = listUnsentCards(waitingWrites).find((card) => card.id === id);
  const { data, error, refetch } = useQuery({
    ...createCardQuery(api, cache.client, id),
    enabled: !unsentCard,
  });
  const card = data ? applyUnsentReads([data], waitingWrites)[0] : unsentCard;
  return { card, query: { data: card, error, refetch } };
}
