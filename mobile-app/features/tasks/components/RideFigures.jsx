import { millisBetween, SECOND_MS } from '@kissmile/core';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StatTile, StatTileGrid } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';

export function RideFigures({ task, distanceM }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND_MS);
  const seconds = Math.max(
    0,
    Math.round(millisBetween(task.startedAt, task.endedAt ?? now) / SECOND_MS),
  );
  return (
    <StatTileGrid>
      <StatTile
        icon={Timer}
        tone="info"
        label={t('pickup.elapsed')}
        value={format.stopwatch(seconds)}
      />
      <StatTile
        icon={Route}
        tone={task.noRoute ? 'neutral' : 'success'}
        label={t(task.noRoute ? 'tasks.noRoute' : 'pickup.distance')}
        value={format.distance(distanceM)}
      />
    </StatTileGrid>
  );
}
