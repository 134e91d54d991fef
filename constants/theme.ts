export const BRAND_COLORS = { green: '#1A332E', champagne: '#D4C19C', white: '#FFFFFF' } as const;

export const LIGHT_PALETTE = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  subtle: '#F3F3F3',
  input: '#F4F5F7',
  tinted: '#FAF7F0',
  border: '#E0E0E0',
  track: '#C3C9C6',
  thumb: '#FFFFFF',
  scrim: '#0D151399',
  foreground: '#101614',
  muted: '#656B69',
  link: '#7A6228',
  headline: BRAND_COLORS.green,
  primary: BRAND_COLORS.green,
  onPrimary: BRAND_COLORS.white,
  accent: BRAND_COLORS.champagne,
  onAccent: BRAND_COLORS.green,
  gain: '#1B7337',
  gainSurface: '#E6F4EA',
  loss: '#B3261E',
  lossSurface: '#FCE8E6',
  warning: '#7A4F00',
  warningSurface: '#FFF1D6',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;

export const DARK_PALETTE: Palette = {
  background: '#0D1513',
  card: '#16211E',
  raised: '#364842',
  subtle: '#202D29',
  input: '#202D29',
  tinted: '#1F241C',
  border: '#2B3A35',
  track: '#4A5A54',
  thumb: '#F2F1EC',
  scrim: '#000000B3',
  foreground: '#F2F1EC',
  muted: '#A2ADA8',
  link: BRAND_COLORS.champagne,
  headline: '#1E3B35',
  primary: BRAND_COLORS.champagne,
  onPrimary: BRAND_COLORS.green,
  accent: BRAND_COLORS.champagne,
  onAccent: BRAND_COLORS.green,
  gain: '#8FDCA8',
  gainSurface: '#173323',
  loss: '#FFB4AB',
  lossSurface: '#3F1E1B',
  warning: '#F5CC7A',
  warningSurface: '#372B10',
};

/** Colours of content on a deep green surface, in both colour schemes. */
export const HEADLINE_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: BRAND_COLORS.green,
  subtle: '#364F49',
  border: '#3D554F',
  foreground: BRAND_COLORS.white,
  muted: '#C5CFCB',
};

export const METAL_COLORS = {
  gold: { highlight: '#F6E3A8', base: '#C9A13B', lettering: '#6B5213' },
  silver: { highlight: '#F3F5F7', base: '#A9B1B9', lettering: '#48515A' },
  platinum: { highlight: '#E4EEF3', base: '#7F9DB0', lettering: '#2F4857' },
  palladium: { highlight: '#EEE5E0', base: '#A88F85', lettering: '#523F38' },
} as const;

/** Colours of allocation shares, by rank. Each is distinct on both the light and the dark card. */
export const SHARE_COLORS = [
  '#3F7D6E',
  '#C9A13B',
  '#7F9DB0',
  '#B5714F',
  '#8A7BA8',
  '#A9B1B9',
  '#D4C19C',
];

export const SCREEN_GUTTER = 20;
export const TAB_BAR = { height: 70, minimumOffset: 14 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',

  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

/**
 * Styles rather than classes: a `shadow-*` class added after the first render crashes navigation.
 */
export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(16, 22, 20, 0.06)' },
  floating: { boxShadow: '0 6px 16px rgba(16, 22, 20, 0.16)' },
} as const;

/** Maps each colour to its CSS variable: `onAccent` becomes `--color-on-accent`. */
export function buildColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [
      `--color-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      color,
    ]),
  );
}
