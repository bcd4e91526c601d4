import CarFront from 'lucide-react-native/icons/car-front';
import Coins from 'lucide-react-native/icons/coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StatTile, StatTileGrid } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';

export function RecapTiles({ totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeCount = (name) => ({
    label: t(`recap.counts.${name}`, { count: totals[name] }),
    value: t('format.number', { figure: totals[name] }),
  });

  return (
    <StatTileGrid>
      <StatTile icon={CarFront} tone="info" {...describeCount('rides')} />
      <StatTile
        icon={Route}
        tone="teal"
        label={t('recap.distance')}
        value={format.distance(totals.distanceM)}
      />
      <StatTile icon={ShoppingBag} tone="success" {...describeCount('errands')} />
      <StatTile icon={ListChecks} tone="violet" {...describeCount('wishes')} />
      <StatTile icon={Mail} tone="accent" {...describeCount('cards')} />
      <StatTile icon={Coins} tone="warning" {...describeCount('coins')} />
    </StatTileGrid>
  );
}
