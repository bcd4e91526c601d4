import { mkdir } from 'node:fs/promises';
import { DEFAULT_THEME_COLOR } from '@kissmile/core';
import { LOGO } from '@kissmile/mobile-app/constants/logo.js';
import sharp from 'sharp';
import { ROOT } from './server/expo.js';

const FOLDER = `${ROOT}mobile-app/assets`;

/** `share` is how much of the picture's width the logo's grid takes. */
const PICTURES = {
  'icon.png': { size: 1024, share: 0.9, hasGround: true },
  // Android crops an adaptive icon to a circle of 61% at the least.
  'adaptive-icon.png': { size: 1024, share: 0.62 },
  'splash-icon.png': { size: 1024, share: 0.8 },
  'notification-icon.png': { size: 96, share: 1.15 },
};

const drawing = ({ size, share, hasGround }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="#F0568A" />
      <stop offset="1" stop-color="${DEFAULT_THEME_COLOR}" />
    </linearGradient>
    <mask id="logo">
      <g transform="translate(50 50) scale(${share}) translate(-50 -50)" fill="none" stroke-linecap="round">
        <path d="${LOGO.heart}" fill="white" />
        <path d="${LOGO.road}" stroke="white" stroke-width="${LOGO.roadWidth}" />
        <path d="${LOGO.road}" stroke="black" stroke-width="${LOGO.lineWidth}" stroke-dasharray="${LOGO.lineDashes}" />
      </g>
    </mask>
    <rect width="100" height="100" fill="${hasGround ? 'url(#ground)' : 'none'}" />
    <rect width="100" height="100" fill="white" mask="url(#logo)" />
  </svg>`;

await mkdir(FOLDER, { recursive: true });
for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(drawing(picture)));
  // The App Store refuses an icon that has an alpha channel.
  await (picture.hasGround ? image.removeAlpha() : image).toFile(`${FOLDER}/${name}`);
}
