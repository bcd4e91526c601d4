import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  KissCoin,
  ListScreen,
  Section,
  Text,
} from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/queryCache.js';
import { useMe } from '../../profile/index.js';
import { CoinEntryRow } from '../components/CoinEntryRow.jsx';
import { MedalCelebration } from '../components/MedalCelebration.jsx';
import { MedalGrid } from '../components/MedalGrid.jsx';
import { useMedals } from '../hooks/useMedals.js';
import { createCoinsQuery } from '../services/index.js';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { user, partnerName: name } = useMe();
  const medals = useMedals();
  const query = useInfiniteQuery({ ...createCoinsQuery(api), subscribed: useIsFocused() });
  const unlockedCount = medals.filter(({ unlockedAt }) => unlockedAt).length;

  return (
    <ListScreen
      title={t('navigation.Achievements')}
      query={query}
      items={itemsOf(query.data)}
      renderItem={(entry) => <CoinEntryRow entry={entry} />}
      onRefresh={sync}
      empty={
        <EmptyState
          icon={Coins}
          title={t('achievements.empty')}
          body={t('achievements.emptyBody', { name })}
        />
      }
    >
      <Card accessible tone="warning" style={styles.balance}>
        <KissCoin size={48} />
        <View style={styles.text}>
          <Text variant="title">{t('common.coins', { count: user.coinBalance })}</Text>
          {medals.length > 0 && (
            <Text variant="small" tone="soft">
              {t('achievements.medalCount', { unlockedCount, total: medals.length })}
            </Text>
          )}
        </View>
      </Card>
      <MedalGrid medals={medals} />
      {query.data && <Section title={t('achievements.history')} />}
      <MedalCelebration />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
