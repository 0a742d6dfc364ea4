import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant', 'scriptureBackground'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  onSurface: [...SURFACES, 'primaryContainer', 'errorContainer'],
  onSurfaceVariant: [...SURFACES, 'primaryContainer'],
  primary: [...SURFACES, 'primaryContainer'],
  scripture: SURFACES,
  error: [...SURFACES, 'errorContainer'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onError: ['error'],
  onErrorContainer: ['errorContainer'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TOKEN_PAIRS)('has a contrast of 4.5:1 for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(['onBrand', 'onBrandVariant'])(
  'has a contrast of 4.5:1 for %s on the brand gradient',
  (text) => {
    expect(getContrast(BRAND_COLORS[text], BRAND_COLORS.gradientStart)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
