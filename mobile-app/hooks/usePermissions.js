import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../context/KissmileContext.jsx';

async function readStatuses(device) {
  const statuses = await device.readPermissions();
  const access = await device.location.checkAccess();
  return ['off', 'approximate'].includes(access) ? { ...statuses, location: access } : statuses;
}

/**
 * Returns the statuses of `device.readPermissions`, which are undefined until read. `location` may
 * also be 'off' or 'approximate'.
 */
export function usePermissions() {
  const device = useDevice();
  const { data: statuses = {}, refetch } = useQuery({
    queryKey: ['permissions'],
    queryFn: () => readStatuses(device),
    staleTime: 0,
    meta: { isTransient: true },
  });
  useEffect(() => device.appState.onChange((isActive) => isActive && refetch()), [device, refetch]);
  return { statuses, refreshStatuses: refetch };
}
