import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { isTranslationOf } from '../../../i18n/index.js';

const SUGGESTIONS = [
  { name: 'film', emoji: '🎬', price: 20 },
  { name: 'dishes', emoji: '🧽', price: 30 },
  { name: 'massage', emoji: '💆', price: 50 },
  { name: 'breakfast', emoji: '🥐', price: 80 },
  { name: 'dinner', emoji: '🍝', price: 120 },
];

/** Lists the suggestions that are not among `ownCoupons` yet. */
export function CouponSuggestions({ ownCoupons, onSelect }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isUnused = ({ name }) =>
    !ownCoupons.some(({ title }) => isTranslationOf(title, `coupons.suggestions.${name}`));
  const offers = SUGGESTIONS.filter(isUnused).map(({ name, ...offer }) => ({
    ...offer,
    title: t(`coupons.suggestions.${name}`),
  }));
  if (offers.length === 0) return null;

  return (
    <MenuGroup title={t('coupons.ideas')}>
      {offers.map((offer) => (
        <MenuRow
          key={offer.title}
          label={`${offer.emoji}  ${offer.title}`}
          accessory={<Plus size={20} color={tones.accent.ink} />}
          onPress={() => onSelect(offer)}
        />
      ))}
    </MenuGroup>
  );
}
