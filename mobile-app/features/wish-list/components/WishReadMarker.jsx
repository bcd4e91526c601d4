import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { NotificationReadMarker } from '../../notifications/index.js';

const NOTIFICATION_KIND_BY_FILTER = { open: 'heading_to_shop', done: 'wish_done' };

/** Marks as read the notifications that lead to tab `filter`, and ticks that are watched live. */
export function WishReadMarker({ filter }) {
  const { pushGateway } = useAccount();
  const isFocused = useIsFocused();
  const [watchedIds, setWatchedIds] = useState([]);

  useEffect(() => {
    if (!isFocused) return;
    return pushGateway.onReceive(({ id, kind }) => {
      if (kind === 'wish_done') setWatchedIds((ids) => [...ids, id]);
    });
  }, [isFocused, pushGateway]);

  const isShown = ({ id, kind }) =>
    kind === NOTIFICATION_KIND_BY_FILTER[filter] || watchedIds.includes(id);
  return <NotificationReadMarker isShown={isShown} />;
}
