import { DEFAULT_THEME_COLOR } from '@kissmile/core';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createPalette } from '../constants/palette.js';
import { usePreference } from './KissmileContext.jsx';

const ThemeContext = createContext(null);

export function ThemeProvider({ themeColor = DEFAULT_THEME_COLOR, children }) {
  const systemScheme = useColorScheme();
  const preferredScheme = usePreference('colorScheme');
  const isDark = (preferredScheme === 'system' ? systemScheme : preferredScheme) === 'dark';
  const palette = useMemo(() => createPalette(themeColor, isDark), [themeColor, isDark]);
  return <ThemeContext value={palette}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);
