import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  buildColorVariables,
  DARK_PALETTE,
  FONT_FAMILIES,
  LIGHT_PALETTE,
  SCREEN_GUTTER,
} from './constants/theme';

const lightVariables = buildColorVariables(LIGHT_PALETTE);
const darkVariables = buildColorVariables(DARK_PALETTE);

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightVariables).map((name) => [name.replace('--color-', ''), `var(${name})`]),
      ),
    },
    // A custom font needs one family per weight, so `font-bold` selects a family.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    extend: {
      spacing: { gutter: `${SCREEN_GUTTER}px` },
      borderRadius: { control: '10px', card: '16px', sheet: '28px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': lightVariables,
        '@media (prefers-color-scheme: dark)': { ':root': darkVariables },
      }),
    ),
  ],
} satisfies Config;
