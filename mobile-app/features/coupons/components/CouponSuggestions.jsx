import { getItemKey } from '@kissmile/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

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
  const offeredKeys = ownCoupons.map(({ title }) => getItemKey(title));
  const offers = SUGGESTIONS.map(({ name, ...offer }) => ({
    ...offer,
    title: t(`coupons.suggestions.${name}`),
  })).filter(({ title }) => !offeredKeys.includes(getItemKey(title)));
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
