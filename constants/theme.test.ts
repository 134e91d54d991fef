import { DARK_PALETTE, HEADLINE_PALETTE, LIGHT_PALETTE } from './theme';

/** WCAG 2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each([
    ['foreground', 'raised'],
    ['muted', 'card'],
    ['muted', 'subtle'],
    ['muted', 'input'],
    ['muted', 'tinted'],
    ['link', 'tinted'],
    ['link', 'subtle'],
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['gain', 'gainSurface'],
    ['loss', 'lossSurface'],
    ['background', 'loss'],
    ['warning', 'warningSurface'],
  ] as const)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['foreground', 'muted', 'link', 'gain', 'loss', 'warning'] as const)(
    'has a contrast of 4.5 for %s on the headline card',
    (text) => {
      expect(getContrastRatio(HEADLINE_PALETTE[text], palette.headline)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
