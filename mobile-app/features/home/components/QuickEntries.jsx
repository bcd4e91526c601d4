import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CountBadge, Text, Touchable } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useFontScale } from '../../../context/FontScaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useUnreadCardCount } from '../../cards/index.js';
import { useNudge } from '../../notifications/index.js';
import { useOpenWishCount } from '../../wish-list/index.js';

export function QuickEntries() {
  const { t } = useTranslation();
  const nudge = useNudge('thinking_of_you');
  const openWishCount = useOpenWishCount();
  const unreadCardCount = useUnreadCardCount();

  return (
    <View style={styles.grid}>
      <RouteEntry icon={CarFront} routeName="PickupForm" />
      <RouteEntry icon={ShoppingBag} routeName="ShoppingForm" />
      <RouteEntry icon={ListChecks} routeName="WishList" count={openWishCount} />
      <RouteEntry icon={Mail} routeName="Mailbox" count={unreadCardCount} />
      <RouteEntry icon={CalendarDays} routeName="Calendar" />
      <RouteEntry icon={Droplet} routeName="Period" />
      <RouteEntry icon={Trophy} routeName="Achievements" />
      <Entry icon={Heart} label={t('home.nudge')} disabled={nudge.isPending} onPress={nudge.send} />
    </View>
  );
}

const RouteEntry = memo(function RouteEntry({ routeName, ...entryProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Entry
      label={t(`navigation.${routeName}`)}
      onPress={() => navigation.navigate(routeName)}
      {...entryProps}
    />
  );
});

function Entry({ icon: Icon, label, count = 0, ...button }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isNarrow } = useFontScale();
  return (
    <Touchable
      aria-label={count > 0 ? t('format.labelled', { label, value: count }) : label}
      style={isNarrow ? styles.labelWidthCell : styles.cell}
      {...button}
    >
      <Card style={styles.tile}>
        <Icon size={24} strokeWidth={1.7} color={tones.accent.ink} />
        <CountBadge count={count} />
      </Card>
      <View style={!isNarrow && styles.label}>
        <Text variant="caption" centred numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -spacing.xs },
  cell: { width: '25%', gap: spacing.xs },
  labelWidthCell: { flexGrow: 1, minWidth: '50%', gap: spacing.xs },
  tile: {
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingVertical: 13,
    borderRadius: radii.md,
  },
  // On a 320-point screen, the longest label is wider than its cell.
  label: { marginHorizontal: -6 },
});
