import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

extend([a11y, mix]);

const WHITE = '#FFFFFF';
const HUES = {
  success: '#10A36B',
  warning: '#E08A00',
  danger: '#E03131',
  info: '#3B74E8',
  neutral: '#7A7385',
  orange: '#E8590C',
  violet: '#7C4DDB',
  teal: '#0C98A6',
};

const NEUTRALS = {
  light: {
    background: '#FEFDFE',
    surface: WHITE,
    field: '#F6F4F7',
    border: '#ECE8EE',
    outline: '#8F8898',
    text: '#241C2B',
    soft: '#5E5668',
  },
  dark: {
    background: '#0C0911',
    surface: '#1B1722',
    field: '#272230',
    border: '#332D3D',
    outline: '#7E768C',
    text: '#F6F2F8',
    soft: '#B9B0C4',
  },
};

const blend = (base, color, share) => colord(base).mix(color, share).toHex();

/** The nearest shade of `color` that meets WCAG AA as text on `ground`. */
function readableOn(ground, color) {
  const step = colord(ground).isDark() ? 0.01 : -0.01;
  let shade = colord(color);
  while (shade.contrast(ground) < 4.6) shade = shade.lighten(step);
  return shade.toHex();
}

/** Every colour of the app, derived from the couple's theme colour. */
export function createPalette(themeColor, isDark) {
  const neutrals = NEUTRALS[isDark ? 'dark' : 'light'];
  const accent = readableOn(WHITE, themeColor);
  const surface = blend(neutrals.surface, accent, isDark ? 0.04 : 0);

  function toneOf(hue) {
    const tint = blend(surface, hue, isDark ? 0.18 : 0.1);
    return {
      tint,
      edge: blend(surface, hue, isDark ? 0.3 : 0.2),
      ink: readableOn(surface, readableOn(tint, isDark ? blend(hue, WHITE, 0.3) : hue)),
    };
  }
  const glow = (alpha) =>
    colord(isDark ? '#000000' : accent)
      .alpha(alpha)
      .toRgbString();

  return {
    isDark,
    colors: {
      ...neutrals,
      surface,
      background: blend(neutrals.background, accent, isDark ? 0.05 : 0.015),
      accent,
      accentDeep: blend(accent, '#3B0A45', 0.4),
      onAccent: WHITE,
      frosted: colord(surface).alpha(0.85).toRgbString(),
      scrim: 'rgba(16, 8, 20, 0.55)',
    },
    tones: Object.fromEntries(
      Object.entries({ accent, ...HUES }).map(([name, hue]) => [name, toneOf(hue)]),
    ),
    shadows: { card: `0 2px 12px ${glow(0.06)}`, floating: `0 8px 28px ${glow(0.18)}` },
  };
}
