import { useEffect, useState } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { viewAround } from '../services/mapView.js';
import { cachedTasks } from '../services/taskQueries.js';

/** Where the form's map opens: at its pins, else at a recent ride, else where the phone is. */
export function useStartingView(pinned) {
  const { cache } = useAccount();
  const { location } = useDevice();
  const [view, setView] = useState(() => {
    const recent = cachedTasks(cache.client).find(({ kind }) => kind === 'pickup');
    return viewAround(pinned) ?? (recent && viewAround([recent.pickup, recent.destination]));
  });

  const needsPosition = !view && pinned.length === 0;
  useEffect(() => {
    if (!needsPosition) return;
    let isWanted = true;
    async function centreOnPhone() {
      // Opening the form is no reason to ask for permission.
      if ((await location.checkAccess()) !== 'precise') return;
      const fix = await location.currentFix();
      if (isWanted) setView(viewAround([fix]));
    }
    // Without a position the map simply opens wide.
    centreOnPhone().catch(() => {});
    return () => void (isWanted = false);
  }, [needsPosition, location]);

  return [view, setView];
}
