/** Renders the app icons in assets/ from the logo's paths. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_COLORS } from '@/constants/colors';
import { LOGO } from '@/constants/logo';

const ICON_SIZE = 1024;

const BACKGROUND = `<linearGradient id="background" x2="1" y2="1">
  <stop stop-color="${BRAND_COLORS.gradientStart}"/><stop offset="1" stop-color="${BRAND_COLORS.gradientEnd}"/>
</linearGradient><rect width="100" height="100" fill="url(#background)"/>`;

/** The book is cut out of the star, so that Android's monochrome icon shows it too. */
function createIconSvg(logoScale: number, background = ''): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${ICON_SIZE}" height="${ICON_SIZE}">${background}
  <mask id="book"><rect width="100" height="100" fill="white"/><path d="${LOGO.bookPath}" fill="none" stroke="black" stroke-width="${LOGO.bookStrokeWidth}" stroke-linejoin="round"/></mask>
  <g transform="translate(50 50) scale(${logoScale}) translate(-50 -50)"><path d="${LOGO.starPath}" mask="url(#book)" fill="${BRAND_COLORS.gold}" stroke="${BRAND_COLORS.gold}" stroke-width="${LOGO.starStrokeWidth}" stroke-linejoin="round"/></g>
</svg>`;
}

const ICONS = {
  'icon.png': createIconSvg(0.72, BACKGROUND),
  // Android may mask everything outside the central 61% of an adaptive icon.
  'adaptive-icon.png': createIconSvg(0.52),
  'splash-icon.png': createIconSvg(1),
};

for (const [fileName, svg] of Object.entries(ICONS)) {
  writeFileSync(
    `assets/${fileName}`,
    new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng(),
  );
}
