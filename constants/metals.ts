import { buildOptions } from '@/utils/options';

export const METALS = ['gold', 'silver', 'platinum', 'palladium'] as const;
export type Metal = (typeof METALS)[number];

export const METAL_LABELS: Record<Metal, string> = {
  gold: 'Gold',
  silver: 'Silver',
  platinum: 'Platinum',
  palladium: 'Palladium',
};

export const METAL_OPTIONS = buildOptions(METALS, METAL_LABELS);

export const METAL_SYMBOLS: Record<Metal, string> = {
  gold: 'Au',
  silver: 'Ag',
  platinum: 'Pt',
  palladium: 'Pd',
};

/** ISO 4217 codes. */
export const METAL_CODES: Record<Metal, string> = {
  gold: 'XAU',
  silver: 'XAG',
  platinum: 'XPT',
  palladium: 'XPD',
};

/** Returns a record that holds `getValue(metal)` for each metal. */
export function mapMetals<Value>(getValue: (metal: Metal) => Value): Record<Metal, Value> {
  return {
    gold: getValue('gold'),
    silver: getValue('silver'),
    platinum: getValue('platinum'),
    palladium: getValue('palladium'),
  };
}
