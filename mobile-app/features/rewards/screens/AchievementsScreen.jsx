import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { BalanceCard, EmptyState, ListScreen, Section } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import { useRedemptions } from '../../coupons/index.js';
import { useMe } from '../../profile/index.js';
import { CoinEntryRow } from '../components/CoinEntryRow.jsx';
import { MedalCelebration } from '../components/MedalCelebration.jsx';
import { MedalGrid } from '../components/MedalGrid.jsx';
import { useMedals } from '../hooks/useMedals.js';
import { createCoinsQuery, createMedalsQuery } from '../services/index.js';

export function AchievementsScreen({ navigation }) {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { balance } = useRedemptions();
  const { partnerName: name } = useMe();
  const medals = useMedals();
  const medalsQuery = useQuery(createMedalsQuery(api));
  const query = useInfiniteQuery({ ...createCoinsQuery(api), subscribed: useIsFocused() });
  const unlockedCount = medals.filter(({ unlockedAt }) => unlockedAt).length;

  return (
    <ListScreen
      title={t('navigation.Achievements')}
      query={query}
      relatedError={medalsQuery.error}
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
      <BalanceCard
        balance={balance}
        caption={t('achievements.spend')}
        onPress={() => navigation.navigate('Coupons', { tab: 'forMe' })}
      />
      {medals.length > 0 && (
        <Section title={t('achievements.medalCount', { unlockedCount, total: medals.length })} />
      )}
      <MedalGrid medals={medals} />
      {query.data && <Section title={t('achievements.history')} />}
      <MedalCelebration />
    </ListScreen>
  );
}
