import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, KissCoin, Row, Text } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useFontScale } from '../../../context/FontScaleContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { MedalArt } from './MedalArt.jsx';

export function MedalGrid({ medals }) {
  return (
    <Row wraps style={styles.grid}>
      {medals.map((medal) => (
        <MedalTile key={medal.code} medal={medal} />
      ))}
    </Row>
  );
}

/** The distance medal counts metres, and is shown in kilometres, rounded down to one decimal. */
const convertToDisplayUnit = (code, value) =>
  code === 'hundred_km' ? Math.floor(value / 100) / 10 : value;

function MedalTile({ medal: { code, progress, goal, coins, unlockedAt } }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  const format = useFormat();
  const name = t(`rewards.medals.${code}`);
  const description = t(`achievements.goals.${code}`);
  const status = unlockedAt
    ? format.day(unlockedAt)
    : t('achievements.progress', {
        progress: convertToDisplayUnit(code, progress),
        goal: convertToDisplayUnit(code, goal),
      });
  const labelKey = unlockedAt ? 'achievements.unlockedLabel' : 'achievements.lockedLabel';
  const StatusIcon = unlockedAt ? Check : Lock;
  const barColor = unlockedAt ? tones.success.ink : tones.accent.ink;

  return (
    <Card
      accessible
      role="group"
      aria-label={t(labelKey, { name, description, status, coins })}
      style={[styles.tile, isNarrow && styles.fullWidthTile]}
    >
      <Row gap={2} style={styles.reward}>
        <Text variant="tag" tone="soft" maxFontScale={1.2}>
          {coins}
        </Text>
        <KissCoin size={14} />
      </Row>
      <MedalArt code={code} size={72} isLocked={!unlockedAt} />
      <Text variant="strong" centred>
        {name}
      </Text>
      <Text variant="caption" tone="soft" centred style={styles.description}>
        {description}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[styles.bar, { width: `${(100 * progress) / goal}%`, backgroundColor: barColor }]}
        />
      </View>
      <Row gap={spacing.xs}>
        <StatusIcon size={12} color={unlockedAt ? tones.success.ink : colors.soft} />
        <Text variant="tag" tone={unlockedAt ? 'success' : 'soft'} style={styles.status}>
          {status}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1, alignItems: 'center', gap: spacing.xs, padding: GUTTER },
  fullWidthTile: { flexBasis: '100%' },
  reward: { position: 'absolute', top: 10, right: 10 },
  description: { flexGrow: 1, marginBottom: spacing.xs },
  track: { alignSelf: 'stretch', borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: 6, borderRadius: radii.full },
  status: { flexShrink: 1 },
});
