import { millisBetween, MINUTE_MS, SECOND_MS } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, MediaRow, Text } from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useMe } from '../../profile/index.js';
import { getNextStop } from '../services/nextStop.js';

const STALE_AFTER_MS = 2 * MINUTE_MS;
// Below this, the distance is within the error of a position.
const AT_STOP_RADIUS_M = 30;

/** Tells the requester how far the helper's last point is from the next stop, and how old it is. */
export function HelperDistance({ task, points, lastPointAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { couple } = useMe();
  const ageMs = Math.max(0, millisBetween(lastPointAt, useNow(SECOND_MS)));
  const { end, distanceM } = getNextStop(task, points);

  return (
    <Card accessible tone={ageMs > STALE_AFTER_MS ? 'warning' : 'accent'} style={styles.card}>
      <MediaRow
        leading={
          <Text aria-hidden style={styles.car}>
            {couple.carEmoji[task.helperId]}
          </Text>
        }
      >
        <Text variant="strong">
          {distanceM < AT_STOP_RADIUS_M
            ? t(`pickup.atStop.${end}`)
            : t(`pickup.distanceFrom.${end}`, { distance: format.distance(distanceM) })}
        </Text>
        <Text variant="small" tone="soft">
          {t('pickup.positionAge', { age: format.age(ageMs) })}
        </Text>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: GUTTER },
  car: { fontSize: 26, lineHeight: 34 },
});
