import { DEFAULT_THEME_COLOR } from '@kissmile/core';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createPalette } from '../constants/palette.js';

const ThemeContext = createContext(null);

export function ThemeProvider({ themeColor = DEFAULT_THEME_COLOR, children }) {
  const isDark = useColorScheme() === 'dark';
  const palette = useMemo(() => createPalette(themeColor, isDark), [themeColor, isDark]);
  return <ThemeContext value={palette}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);
