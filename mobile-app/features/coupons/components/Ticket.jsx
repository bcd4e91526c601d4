import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, KissCoin, MediaRow, Row, Text } from '../../../components/index.js';
import { GUTTER, radii, spacing } from '../../../constants/theme.js';
import { useFontScale } from '../../../context/FontScaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';

const NOTCH_SIZE = 16;
const HOLE_INDEXES = [0, 1, 2, 3, 4, 5];

/** A coupon or redemption, drawn with its price on a perforated stub. */
export function Ticket({ offer: { emoji, title, price, isUnsent }, caption, tone, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const layout = useFontScale().isNarrow ? verticalStyles : horizontalStyles;
  const isDelayed = useIsDelayed();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];

  return (
    <Card tone={tone} onPress={onPress} style={[styles.ticket, layout.ticket]}>
      <MediaRow
        style={[styles.main, layout.main]}
        leading={
          <Text aria-hidden maxFontScale={1} style={styles.emoji}>
            {emoji}
          </Text>
        }
      >
        <Text variant="strong" maxLineCount={3}>
          {title}
        </Text>
        {isUnsent && isDelayed ? (
          <Row>
            <Badge icon={CloudOff} tone="warning" label={t('sync.willSend')} />
          </Row>
        ) : (
          <Text variant="small" tone="soft">
            {caption}
          </Text>
        )}
      </MediaRow>
      <View style={[styles.perforation, layout.perforation]}>
        <View style={notchStyle} />
        {HOLE_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.hole, layout.hole, { backgroundColor: tones[tone].ink }]}
          />
        ))}
        <View style={notchStyle} />
      </View>
      <View
        role="img"
        aria-label={t('common.coins', { count: price })}
        style={[styles.stub, layout.stub]}
      >
        <KissCoin size={22} />
        <Text variant="strong">{t('format.number', { figure: price })}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: 0, padding: 0, borderRadius: radii.md, borderWidth: 0, overflow: 'hidden' },
  main: { minHeight: 78, padding: GUTTER },
  emoji: { fontSize: 30, lineHeight: 38 },
  perforation: { alignItems: 'center', justifyContent: 'space-between', margin: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full },
  hole: { borderRadius: 1, opacity: 0.35 },
  stub: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});

const horizontalStyles = StyleSheet.create({
  ticket: { flexDirection: 'row' },
  main: { flex: 1 },
  hole: { width: 2, height: 5 },
  stub: { minWidth: 68 },
});

const verticalStyles = StyleSheet.create({
  perforation: { flexDirection: 'row' },
  hole: { width: 12, height: 2 },
  stub: { flexDirection: 'row', padding: GUTTER },
});
