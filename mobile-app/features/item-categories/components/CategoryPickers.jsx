import { CATEGORIES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller, IconBubble, TileGrid } from '../../../components/index.js';
import { CATEGORY_STYLES } from './categoryStyles.js';

export function CategoryTiles(props) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    tone: CATEGORY_STYLES[category].tone,
    picture: <IconBubble size={38} {...CATEGORY_STYLES[category]} />,
  }));
  return <TileGrid label={t('categories.label')} columnCount={4} options={options} {...props} />;
}

/** The compact picker, for use above an open keyboard. */
export function CategoryChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipScroller role="radiogroup" aria-label={t('categories.label')}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          label={t(`categories.${category}`)}
          isChecked={category === value}
          onPress={() => onChange(category)}
          {...CATEGORY_STYLES[category]}
        />
      ))}
    </ChipScroller>
  );
}
