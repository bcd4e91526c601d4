export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
/** Between the parts of a row, and between tiles. */
export const GUTTER = 12;
export const radii = { sm: 10, md: 16, lg: 24, xl: 32, full: 999 };

export const TOUCH_TARGET = 44;
/** What the floating bar takes at the foot of a screen, home indicator included. */
export const FLOATING_BAR_SPACE = 112;
export const SHEET_CLOSING_MS = 350;

// Each weight is a family of its own, because Android picks no weight within a loaded font.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  handwriting: 'Caveat_500Medium',
};

/** The most that the phone's text size enlarges any text: the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** For text in bars that stay on screen, which would otherwise leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.2;
/** Headings are enlarged only to this size, at which a long word still fits a 320-point screen. */
export const MAX_SCALED_FONT_SIZE = 33;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};
