import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Text, Touchable } from '../../components/index.js';
import { GUTTER, radii, spacing } from '../../constants/theme.js';
import { useFontScale } from '../../context/FontScaleContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { SignOutButton } from '../../features/auth/index.js';
import { MAIN_ROUTES } from './mainRoutes.js';

const ROUTES = Object.entries(MAIN_ROUTES);
const GROUPS = [...new Set(ROUTES.map(([, { group }]) => group))];

export function DrawerMenu({ state, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index].name;

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <View style={styles.inset}>
        <Logo size={56} color={colors.accent} ground={colors.surface} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="small" tone="soft">
          {t('common.tagline')}
        </Text>
      </View>
      {GROUPS.map((group) => (
        <View key={group} style={styles.group}>
          <Text variant="label" tone="soft" style={styles.inset}>
            {t(`navigation.${group}`)}
          </Text>
          {ROUTES.filter(([, route]) => route.group === group).map(([name, { icon }]) => (
            <MenuRow
              key={name}
              name={name}
              icon={icon}
              isCurrent={name === current}
              navigation={navigation}
            />
          ))}
        </View>
      ))}
      <SignOutButton style={styles.signOut} />
    </ScrollView>
  );
}

const MenuRow = memo(function MenuRow({ name, icon: Icon, isCurrent, navigation }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isNarrow } = useFontScale();
  return (
    <Touchable
      onPress={() => (isCurrent ? navigation.closeDrawer() : navigation.navigate(name))}
      style={[styles.row, isCurrent && { backgroundColor: tones.accent.tint }]}
    >
      {!isNarrow && <Icon size={20} strokeWidth={1.8} color={tones.accent.ink} />}
      <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'accent' : 'text'} fills>
        {t(`navigation.${name}`)}
      </Text>
      {!isNarrow && <ChevronRight size={18} color={colors.outline} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER },
  inset: { paddingHorizontal: GUTTER },
  group: { gap: spacing.xs },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: radii.md,
  },
  signOut: { marginTop: 'auto' },
});
