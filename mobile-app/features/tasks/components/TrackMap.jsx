import { isUnderway } from '@kissmile/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../profile/index.js';
import { viewAround } from '../services/mapView.js';
import { RideMap } from './RideMap.jsx';

// A pin is as tall on the compact map, so it needs a wider margin there.
const COMPACT_SPAN_FACTOR = 1.4;

/** Keeps the whole ride in view, until the person moves the map themselves. */
export function TrackMap({ task, points, isCompact }) {
  const { t } = useTranslation();
  const { user, couple, myName, partnerName } = useMe();
  const [isFollowing, setIsFollowing] = useState(true);
  const { lat, lng, latSpan, lngSpan } = viewAround([task.pickup, task.destination, ...points]);
  const view = useMemo(
    () => ({ lat, lng, latSpan: isCompact ? latSpan * COMPACT_SPAN_FACTOR : latSpan, lngSpan }),
    [lat, lng, latSpan, lngSpan, isCompact],
  );
  const position = isUnderway(task) && points.at(-1);
  const driverName = task.helperId === user.id ? myName : partnerName;

  return (
    <RideMap
      label={t('pickup.map')}
      isCompact={isCompact}
      places={task}
      route={points}
      car={
        position && {
          ...position,
          id: 'car',
          title: driverName,
          emoji: couple.carEmoji[task.helperId],
        }
      }
      view={isFollowing ? view : null}
      onPan={() => setIsFollowing(false)}
    />
  );
}
