import { MEDALS, RIDE_COINS } from '@kissmile/core';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Card, MediaRow, Rise, Row, Text } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { CoinGain } from './CoinGain.jsx';
import { EarnedCoinsCard } from './EarnedCoinsCard.jsx';
import { MedalArt } from './MedalArt.jsx';

const PARTS = Object.entries({ base: CarFront, distance: Route, night: Moon, rain: CloudRain });

/** A completed ride's coins, part by part, and the medals that it unlocked. */
export function RideRewards({ task }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { coinBreakdown, distanceM, medals } = task;

  return (
    <>
      <EarnedCoinsCard task={task}>
        {PARTS.filter(([part]) => coinBreakdown[part] > 0).map(([part, Icon]) => (
          <Row key={part} accessible>
            <Icon size={18} strokeWidth={1.8} color={colors.soft} />
            <Text variant="small" fills>
              {t(`rewards.${part}`, { count: Math.floor(distanceM / 1000) })}
            </Text>
            <Text variant="label">{t('common.plus', { amount: coinBreakdown[part] })}</Text>
          </Row>
        ))}
        {coinBreakdown.capped && (
          <Text variant="small" tone="soft">
            {t('rewards.capped', { count: RIDE_COINS.cap })}
          </Text>
        )}
      </EarnedCoinsCard>
      {MEDALS.filter(({ code }) => medals.includes(code)).map(({ code, coins }, index) => (
        <Rise key={code} delayMs={200 * (index + 1)}>
          <Card accessible tone="warning">
            <MediaRow
              leading={<MedalArt code={code} size={56} />}
              trailing={<CoinGain amount={coins} />}
            >
              <Text variant="small" tone="soft">
                {t('rewards.medalUnlocked')}
              </Text>
              <Text variant="heading">{t(`rewards.medals.${code}`)}</Text>
            </MediaRow>
          </Card>
        </Rise>
      ))}
    </>
  );
}
