import { MINUTE_MS, getWallClock } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { NextEventCard } from '../../calendar/index.js';
import { ActivityBell, RecentActivity } from '../../notifications/index.js';
import { useMe } from '../../profile/index.js';
import { MedalCelebration } from '../../rewards/index.js';
import { OpenTasks } from '../../tasks/index.js';
import { CoupleHeader } from '../components/CoupleHeader.jsx';
import { PartnerTime } from '../components/PartnerTime.jsx';
import { QuickEntries } from '../components/QuickEntries.jsx';
import { RefusedWrites } from '../components/RefusedWrites.jsx';

function partOfDay(hour) {
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { myName } = useMe();
  const { sync } = useAccount();
  const { hour } = getWallClock(useNow(MINUTE_MS), useLocale().timeZone);

  const header = (
    <TopBar overline={t(`home.greeting.${partOfDay(hour)}`)} title={myName}>
      <ActivityBell />
    </TopBar>
  );
  return (
    <Screen hasFloatingBar header={header} onRefresh={sync}>
      <CoupleHeader />
      <PartnerTime />
      <QuickEntries />
      <NextEventCard />
      <RefusedWrites />
      <OpenTasks />
      <RecentActivity />
      <MedalCelebration />
    </Screen>
  );
}
