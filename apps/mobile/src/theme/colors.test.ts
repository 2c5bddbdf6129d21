import { applyOpacity, DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_ON_BACKGROUND_PAIRS = [
  ['text', 'surfaceMuted'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surfaceMuted'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['positive', 'surface'],
  ['negative', 'negativeContainer'],
  ['onNegative', 'negative'],
  ['warning', 'warningContainer'],
  ['onHeroSecondary', 'heroEnd'],
];

// The relative luminance and contrast ratio that WCAG 2 defines.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_themeName, colors) => {
  test.each(TEXT_ON_BACKGROUND_PAIRS)('%s on %s has a contrast of 4.5', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('converts a hexadecimal color and an opacity to rgba()', () => {
  expect(applyOpacity('#0E6B4C', 0.3)).toBe('rgba(14, 107, 76, 0.3)');
});
