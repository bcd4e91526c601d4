import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPalette } from '@kissmile/mobile-app/constants/palette.js';
import { colord } from 'colord';
import fc from 'fast-check';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe('the palette', () => {
  it('keeps all text at a contrast of 4.5, in any theme colour, light and dark', () => {
    const property = fc.property(anyColor, fc.boolean(), (themeColor, isDark) => {
      const { colors, tones } = createPalette(themeColor, isDark);
      const assertReadable = (ink, ground) =>
        assert.ok(colord(ink).contrast(ground) >= 4.5, `${ink} on ${ground}`);
      for (const ground of [colors.accent, colors.accentDeep])
        assertReadable(colors.onAccent, ground);
      for (const tone of Object.values(tones))
        for (const ground of [tone.tint, colors.surface, colors.background])
          for (const ink of [tone.ink, colors.text, colors.soft]) assertReadable(ink, ground);
    });
    fc.assert(property, { seed: 8, numRuns: 100 });
  });
});
