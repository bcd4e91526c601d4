import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useWaitingWrites } from '../../../context/AccountContext.jsx';
import { trackQuery, withUnsentPoints } from '../services/index.js';

/** A ride's route so far, including what this phone has recorded and not yet sent. */
export function useTrack(task) {
  const waiting = useWaitingWrites(({ rowId }) => rowId === task.id);
  const { data } = useQuery({
    ...trackQuery(useAccount().api, task.id),
    enabled: Boolean(task.startedAt),
  });
  const { points, lastPointAt, distanceM } = useMemo(
    () => withUnsentPoints(data, task.id, waiting),
    [data, task.id, waiting],
  );
  return { points, lastPointAt, distanceM: Math.max(Math.round(distanceM), task.distanceM) };
}
