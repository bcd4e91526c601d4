import { DEFAULT_THEME_COLOR } from '@kissmile/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TileGrid } from '../../../components/index.js';
import { radii } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

const SWATCHES = {
  rose: DEFAULT_THEME_COLOR,
  coral: '#CE4224',
  honey: '#A86400',
  forest: '#23824A',
  lagoon: '#0B7F8F',
  sky: '#2570D4',
  iris: '#6A4FE0',
  orchid: '#AE3AC0',
};

export function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const options = Object.entries(SWATCHES).map(([name, color]) => ({
    value: color,
    label: t(`theme.colors.${name}`),
    picture: (
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {color === value && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
      </View>
    ),
  }));
  return (
    <TileGrid
      label={t('theme.color')}
      columnCount={4}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
