import { type Colors, darkColors, lightColors } from '../colors';
import { tones } from '../tones';

type TokenPair = [foreground: keyof Colors, background: keyof Colors];

const TEXT_PAIRS: TokenPair[] = [
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'surface'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['error', 'background'],
  ['error', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ...Object.values(tones).map((tone): TokenPair => [
    tone.foreground,
    tone.background,
  ]),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of 4.5',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a control outline has a contrast of 3', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      3,
    );
  });
});
