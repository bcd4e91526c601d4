import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.js';

// The window's size divided by the font scale, below which the default layouts no longer fit.
const MIN_SCALED_WIDTH = 300;
const MIN_SCALED_HEIGHT = 400;
// In a narrower window, a screen's title and the floating bar's labels have no room to grow.
const MIN_REGULAR_WIDTH = 360;

const FontScaleContext = createContext(null);

export function FontScaleProvider({ children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const appliedScale = Math.min(fontScale, MAX_FONT_SCALE);
  const isNarrow = width / appliedScale < MIN_SCALED_WIDTH;
  const isShort = appliedScale > 1 && height / appliedScale < MIN_SCALED_HEIGHT;
  const isCompact = width < MIN_REGULAR_WIDTH;
  const value = useMemo(
    () => ({ fontScale, isNarrow, isShort, isCompact }),
    [fontScale, isNarrow, isShort, isCompact],
  );
  return <FontScaleContext value={value}>{children}</FontScaleContext>;
}

/**
 * Returns the phone's `fontScale`, and whether at that scale the window `isNarrow`, so that text
 * needs a line to itself, or `isShort`, so that a fixed footer would hide the content.
 * `isCompact` is true for a small phone at any scale.
 */
export const useFontScale = () => useContext(FontScaleContext);
