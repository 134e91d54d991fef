import { buildDisposal, buildHolding } from '@/dev/builders';
import type { Disposal } from '@/types/disposal';

import { calculateDisposalTotals, getYearLabel } from './disposalLog';

function buildEntry(realisedGain: number | null, disposal: Partial<Disposal> = {}) {
  return { holding: buildHolding(), disposal: buildDisposal(disposal), realisedGain };
}

describe('getYearLabel', () => {
  it.each([
    ['2025-01-01', '01-01', '2025'],
    ['2025-04-05', '04-06', '2024/25'],
    ['2025-04-06', '04-06', '2025/26'],
    ['2025-06-30', '07-01', '2024/25'],
  ] as const)('puts %s, in a year from %s, under %s', (date, yearStart, expectedLabel) => {
    expect(getYearLabel(date, yearStart)).toBe(expectedLabel);
  });
});

describe('calculateDisposalTotals', () => {
  it('counts the proceeds of an unknown gain', () => {
    expect(calculateDisposalTotals([buildEntry(9000), buildEntry(null)])).toMatchObject([
      { proceeds: 120_000, realisedGain: 9000, unknownGainCount: 1 },
    ]);
  });

  it('has a null gain when none is known', () => {
    expect(calculateDisposalTotals([buildEntry(null)])[0].realisedGain).toBeNull();
  });

  it('states gifts separately from losses', () => {
    const entries = [
      buildEntry(-100, { type: 'gifted', proceeds: 0 }),
      buildEntry(-200, { type: 'lost', proceeds: 0 }),
    ];

    expect(calculateDisposalTotals(entries)).toMatchObject([
      { realisedGain: -300, giftedGain: -100, lostGain: -200 },
    ]);
  });

  it('keeps currencies apart', () => {
    expect(
      calculateDisposalTotals([buildEntry(1), buildEntry(2, { currency: 'USD' })]),
    ).toMatchObject([
      { currency: 'GBP', realisedGain: 1 },
      { currency: 'USD', realisedGain: 2 },
    ]);
  });
});
