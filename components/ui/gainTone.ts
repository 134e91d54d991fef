import type { Formatter } from '@/utils/formatter';

export type GainTone = 'gain' | 'loss' | 'foreground';

/** A masked `gain` is neutral, because its colour would reveal its sign. */
export function getGainTone(gain: number | null | undefined, formatter: Formatter): GainTone {
  if (formatter.isMasked || !gain) return 'foreground';
  return gain > 0 ? 'gain' : 'loss';
}
