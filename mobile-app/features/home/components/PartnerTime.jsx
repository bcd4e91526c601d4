import { MINUTE_MS } from '@kissmile/core';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMe, usePartnerClock } from '../../profile/index.js';

export function PartnerTime() {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const readPartnerClock = usePartnerClock();
  const clock = readPartnerClock(useNow(MINUTE_MS));
  if (!clock) return null;

  const isDaytime = clock.hour >= 7 && clock.hour < 20;
  return (
    <View style={styles.container}>
      <Badge
        icon={isDaytime ? Sun : Moon}
        tone="info"
        label={t('home.partnerTime', { time: clock.text, name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
