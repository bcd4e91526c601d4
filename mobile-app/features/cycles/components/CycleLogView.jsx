import { canUseProxyMode, listCycles } from '@kissmile/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Text } from '../../../components/index.js';
import { useMe } from '../../profile/index.js';
import { PartnerViewingSwitch, ProxyModeSwitch } from './AccessSwitches.jsx';
import { CycleCalendar } from './CycleCalendar.jsx';
import { CycleChart } from './CycleChart.jsx';
import { CycleQuestion } from './CycleQuestion.jsx';
import { EditableDaySheet, ReadOnlyDaySheet } from './DaySheet.jsx';
import { ForecastBanner } from './ForecastBanner.jsx';
import { MonthEntries } from './MonthEntries.jsx';
import { SupplyRequests } from './SupplyRequests.jsx';

export function CycleLogView({ log }) {
  const [openDate, setOpenDate] = useState(null);
  const DaySheet = log.canLog ? EditableDaySheet : ReadOnlyDaySheet;
  return (
    <>
      <LogSections log={log} onOpenDay={setOpenDate} />
      {openDate && <DaySheet log={log} date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}

const LogSections = memo(function LogSections({ log, onOpenDay }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const [chosenMonthDate, setChosenMonthDate] = useState(null);
  const monthDate = chosenMonthDate ?? log.today;
  const hasOwnEntry = log.days.some(({ loggedBy }) => loggedBy === log.ownerId);

  return (
    <>
      {log.isOwn && !hasOwnEntry && (
        <MenuGroup title={t('cycle.beforeFirstEntry')}>
          <PartnerViewingSwitch />
        </MenuGroup>
      )}
      <ForecastBanner log={log} onOpenDay={onOpenDay} />
      {log.canLog && <CycleQuestion log={log} />}
      <CycleCalendar
        log={log}
        monthDate={monthDate}
        onChangeMonth={setChosenMonthDate}
        onOpenDay={onOpenDay}
      />
      <Text variant="caption" tone="soft" centred>
        {t('cycle.disclaimer')}
      </Text>
      {log.isOwn && <SupplyRequests />}
      <MonthEntries log={log} monthDate={monthDate} onOpenDay={onOpenDay} />
      <CycleChart
        allCycles={listCycles(log.periods)}
        forecast={log.forecast}
        ownerId={log.ownerId}
        isOwn={log.isOwn}
      />
      {log.isOwn && hasOwnEntry && (
        <MenuGroup>
          <PartnerViewingSwitch />
        </MenuGroup>
      )}
      {!log.isOwn && canUseProxyMode(user) && (
        <MenuGroup>
          <ProxyModeSwitch />
        </MenuGroup>
      )}
    </>
  );
});
