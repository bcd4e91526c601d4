import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, KissCoin, Row, Text } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';

const NOTCH_SIZE = 16;
const HOLE_INDEXES = [0, 1, 2, 3, 4, 5];

/** A coupon or redemption, drawn with its price on a perforated stub. */
export function Ticket({ offer: { emoji, title, price, isUnsent }, caption, tone, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isDelayed = useIsDelayed();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];

  return (
    <Card tone={tone} onPress={onPress} style={styles.ticket}>
      <Row style={styles.main}>
        <Text aria-hidden allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {isUnsent && isDelayed ? (
            <Badge icon={CloudOff} tone="warning" label={t('sync.willSend')} />
          ) : (
            <Text variant="small" tone="soft">
              {caption}
            </Text>
          )}
        </View>
      </Row>
      <View style={styles.perforation}>
        <View style={notchStyle} />
        {HOLE_INDEXES.map((index) => (
          <View key={index} style={[styles.hole, { backgroundColor: tones[tone].ink }]} />
        ))}
        <View style={notchStyle} />
      </View>
      <View role="img" aria-label={t('common.coins', { count: price })} style={styles.stub}>
        <KissCoin size={22} />
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {t('format.number', { figure: price })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderRadius: radii.md,
    borderWidth: 0,
    overflow: 'hidden',
  },
  main: { flex: 1, minHeight: 78, padding: GUTTER },
  emoji: { fontSize: 30, lineHeight: 38 },
  text: { flex: 1, alignItems: 'flex-start' },
  title: { alignSelf: 'stretch' },
  perforation: { alignItems: 'center', justifyContent: 'space-between', margin: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full },
  hole: { width: 2, height: 5, borderRadius: 1, opacity: 0.35 },
  stub: { width: 68, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
