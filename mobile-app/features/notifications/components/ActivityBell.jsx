import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useActivity } from '../hooks/useActivity.js';

export function ActivityBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useActivity().unread.length;
  return (
    <IconButton
      icon={Bell}
      label={t('activity.bell', { count })}
      onPress={() => navigation.navigate('Activity')}
    >
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.accent }]}>
          <Text variant="tag" tone="onAccent" centred maxFontSizeMultiplier={1.2}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
