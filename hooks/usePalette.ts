import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/theme';

/** Overrides the colour scheme's palette inside a green surface. */
export const PaletteContext = createContext<Palette | null>(null);

/** Returns colours for props that take no class, such as those of SVG elements. */
export function usePalette(): Palette {
  const schemePalette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return use(PaletteContext) ?? schemePalette;
}
