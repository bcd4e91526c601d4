import { getWallClock } from '@kissmile/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Pager, QueryStatus, Screen, Tabs, TopBar } from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useToday } from '../../../hooks/useToday.js';
import { useMe } from '../../profile/index.js';
import { RecapHero } from '../components/RecapHero.jsx';
import { RecapTiles } from '../components/RecapTiles.jsx';
import { countActivities, createRecapQuery, isYear, shiftPeriod } from '../services/index.js';

export function RecapScreen() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { format, timeZone } = useLocale();
  const { couple } = useMe();
  const today = useToday();
  const [chosenPeriod, setChosenPeriod] = useState(null);
  const period = chosenPeriod ?? today.slice(0, 7);
  const unit = isYear(period) ? 'year' : 'month';
  const query = useQuery({
    ...createRecapQuery(api, period, timeZone),
    subscribed: useIsFocused(),
  });
  const getPeriodOf = (date) => date.slice(0, period.length);

  function changeUnit(newUnit) {
    if (newUnit === unit) return;
    if (newUnit === 'year') setChosenPeriod(period.slice(0, 4));
    else setChosenPeriod(today.startsWith(period) ? null : `${period}-12`);
  }

  const header = (
    <>
      <TopBar title={t(unit === 'year' ? 'recap.yearTitle' : 'navigation.Recap')} />
      <Tabs
        labels={{ month: t('calendar.month'), year: t('recap.year') }}
        value={unit}
        onChange={changeUnit}
      />
    </>
  );
  return (
    <Screen hasFloatingBar gap={GUTTER} header={header} onRefresh={query.refetch}>
      <Pager
        unit={unit}
        title={unit === 'year' ? format.year(period) : format.month(period)}
        isFirst={period <= getPeriodOf(getWallClock(couple.pairedAt, timeZone).date)}
        isLast={period >= getPeriodOf(today)}
        onStep={(offset) => setChosenPeriod(shiftPeriod(period, offset))}
      />
      <QueryStatus query={query} />
      {query.data && <Recap recap={query.data} unit={unit} />}
    </Screen>
  );
}

function Recap({ recap, unit }) {
  const { t } = useTranslation();
  if (countActivities(recap.totals) === 0)
    return <EmptyState icon={Sparkles} title={t('recap.empty')} body={t('recap.emptyBody')} />;
  return (
    <>
      <RecapHero recap={recap} unit={unit} />
      <RecapTiles totals={recap.totals} />
    </>
  );
}
