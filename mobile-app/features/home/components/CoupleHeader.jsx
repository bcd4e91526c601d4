import { daysTogether, MINUTE_MS } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CountBadge, KissCoin, Row, Text } from '../../../components/index.js';
import { GUTTER, spacing } from '../../../constants/theme.js';
import { useFontScale } from '../../../context/FontScaleContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useRedemptions } from '../../coupons/index.js';
import { useCoinBalances, useMe } from '../../profile/index.js';

export function CoupleHeader() {
  const { t } = useTranslation();
  const { ink } = useTheme().tones.accent;
  const { user, partner, couple, myName, partnerName } = useMe();
  const count = daysTogether(couple, useNow(MINUTE_MS), useLocale().timeZone);
  const navigation = useNavigation();
  const { owed, balance } = useRedemptions();
  const { partnerBalance } = useCoinBalances();
  const owesCoupon = owed.some(({ redeemerId }) => redeemerId !== user.id);
  const needsStartDate = couple.startDate === null;

  const renderPersonTile = (person, name, tileProps) => (
    <Tile
      {...tileProps}
      picture={<Text style={styles.car}>{couple.carEmoji[person.id]}</Text>}
      unit={<KissCoin />}
      figure={person.coinBalance}
      caption={name}
      spoken={t('common.coins', { count: person.coinBalance })}
    />
  );

  return (
    <Row wraps gap={spacing.sm} style={styles.tiles}>
      {renderPersonTile({ ...user, coinBalance: balance }, myName, {
        tone: 'warning',
        linkLabel: t('home.coupons', { count: owed.length }),
        badgeCount: owed.length,
        onPress: () => navigation.navigate('Coupons', { tab: owesCoupon ? 'fromMe' : 'forMe' }),
      })}
      <Tile
        tone="accent"
        picture={<Heart size={26} color={ink} fill={ink} />}
        figure={count}
        caption={t('home.daysTogether', { count })}
        spoken={count}
        linkLabel={t(needsStartDate ? 'home.setStartDate' : 'navigation.Recap')}
        showsLinkLabel={needsStartDate}
        onPress={() => navigation.navigate(needsStartDate ? 'Theme' : 'Recap')}
      />
      {renderPersonTile({ ...partner, coinBalance: partnerBalance }, partnerName, { tone: 'info' })}
    </Row>
  );
}

function Tile({
  tone,
  picture,
  unit,
  figure,
  caption,
  spoken,
  linkLabel,
  showsLinkLabel,
  badgeCount = 0,
  onPress,
}) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isNarrow } = useFontScale();
  const label = t('format.labelled', { label: caption, value: spoken });
  return (
    <Card
      accessible
      role={onPress ? 'link' : 'group'}
      aria-label={onPress ? `${label}, ${linkLabel}` : label}
      onPress={onPress}
      tone={tone}
      style={[styles.tile, isNarrow ? styles.fullWidthTile : styles.columnTile]}
    >
      <View style={styles.picture}>{picture}</View>
      <Row gap={spacing.xs}>
        {unit}
        <Text variant={figure < 1000 ? 'title' : 'strong'} style={styles.figure}>
          {t('format.number', { figure })}
        </Text>
      </Row>
      <Text variant="tag" tone="soft" centred maxLineCount={2}>
        {caption}
      </Text>
      {showsLinkLabel && (
        <Text variant="tag" tone={tone} centred>
          {linkLabel}
        </Text>
      )}
      {onPress && (
        <View style={styles.chevron}>
          <ChevronRight size={14} color={tones[tone].ink} />
        </View>
      )}
      <CountBadge count={badgeCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { alignItems: 'center', paddingVertical: GUTTER },
  columnTile: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
  fullWidthTile: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 0,
    paddingRight: spacing.lg,
  },
  picture: { minHeight: 36, justifyContent: 'center' },
  chevron: { position: 'absolute', top: 23, right: spacing.sm },
  car: { fontSize: 28, lineHeight: 36 },
  figure: { lineHeight: 28 },
});
