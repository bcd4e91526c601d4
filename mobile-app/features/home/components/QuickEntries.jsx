import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useNudge } from '../../notifications/index.js';

export function QuickEntries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nudge = useNudge('thinking_of_you');
  const linkTo = (name) => ({
    label: t(`navigation.${name}`),
    onPress: () => navigation.navigate(name),
  });

  return (
    <View style={styles.grid}>
      <Entry icon={CarFront} {...linkTo('PickupForm')} />
      <Entry icon={Heart} label={nudge.label} disabled={nudge.isPending} onPress={nudge.send} />
      <Entry icon={History} {...linkTo('History')} />
      <Entry icon={Bell} {...linkTo('Activity')} />
    </View>
  );
}

function Entry({ icon: Icon, label, ...button }) {
  const { tones } = useTheme();
  return (
    <View style={styles.cell}>
      <Card style={styles.entry} {...button}>
        <Icon size={24} strokeWidth={1.7} color={tones.accent.ink} />
        <View style={styles.label}>
          <Text variant="caption" centred maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: 14,
    paddingBottom: spacing.sm,
  },
  label: { minHeight: 32, justifyContent: 'center' },
});
