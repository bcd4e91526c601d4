import { listDerivedEvents } from '@kissmile/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { useMe } from '../../profile/index.js';
import { applyUnsentEventWrites, createEventsQuery } from '../services/index.js';

/** `events` are the couple's own. `allEvents` adds the birthdays and the anniversary. */
export function useEvents() {
  const me = useMe();
  const query = useQuery(createEventsQuery(useAccount().api));
  const waitingWrites = useWaitingWritesOfKind('event.');
  const events = useMemo(
    () => applyUnsentEventWrites(query.data ?? [], waitingWrites),
    [query.data, waitingWrites],
  );
  const allEvents = useMemo(() => [...listDerivedEvents(me), ...events], [me, events]);
  return { query, events, allEvents };
}
