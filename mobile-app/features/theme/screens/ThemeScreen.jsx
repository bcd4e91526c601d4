import { DEFAULT_CAR_EMOJIS } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { EmojiPicker, Screen, Text, TopBar } from '../../../components/index.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { CoupleHeader } from '../../home/index.js';
import { useMe } from '../../profile/index.js';
import { createThemeWrite } from '../../profile/services/index.js';
import { ColorPicker } from '../components/ColorPicker.jsx';
import { NamesForm } from '../components/NamesForm.jsx';

const CAR_EMOJIS = [...DEFAULT_CAR_EMOJIS, '🚕', '🏎️', '🚐', '🚚', '🛵', '🚲', '🚜', '🚀'];

export function ThemeScreen() {
  const { t } = useTranslation();
  const { user, partner, couple, partnerName: name } = useMe();
  const queueWrite = useQueueWrite();
  const saveTheme = (changes) => queueWrite(createThemeWrite(couple, changes));

  const renderCarPicker = (driver, label) => (
    <EmojiPicker
      label={label}
      emojis={CAR_EMOJIS}
      value={couple.carEmoji[driver.id]}
      onChange={(emoji) => saveTheme({ carEmoji: { [driver.id]: emoji } })}
    />
  );

  return (
    <Screen hasFloatingBar header={<TopBar title={t('navigation.Theme')} />}>
      <CoupleHeader />
      <Text variant="small" tone="soft" centred>
        {t('theme.intro')}
      </Text>
      <ColorPicker value={couple.themeColor} onChange={(themeColor) => saveTheme({ themeColor })} />
      <NamesForm />
      {renderCarPicker(user, t('theme.ownCar'))}
      {renderCarPicker(partner, t('theme.partnerCar', { name }))}
    </Screen>
  );
}
