import { buildHolding, buildLedger, buildQuote } from '@/dev/builders';
import { selectPositions } from '@/store/selectors';
import type { Holding } from '@/types/holding';

import { calculateAllocation } from './allocation';

function allocateByLocation(holdings: Partial<Holding>[]) {
  return calculateAllocation(
    selectPositions(buildLedger({ holdings: holdings.map(buildHolding), quotes: [buildQuote()] })),
    'location',
  );
}

describe('calculateAllocation', () => {
  it('groups locations regardless of letter case', () => {
    expect(allocateByLocation([{ location: 'Safe' }, { location: 'safe' }])).toMatchObject([
      { label: 'Safe', value: 400_000 },
    ]);
  });

  it('folds the smallest locations into "Other"', () => {
    const shares = allocateByLocation(
      [1, 2, 3, 4, 5, 6, 7].map((quantity) => ({ quantity, location: `Box ${quantity}` })),
    );

    expect(shares.at(-1)).toMatchObject({
      label: 'Other',
      value: 600_000,
      filter: { locationKeys: ['box 2', 'box 1'] },
    });
  });

  it('gives pieces without a location their own share', () => {
    expect(allocateByLocation([{}])).toMatchObject([{ label: 'No location' }]);
  });

  it('marks a share with an unpriced metal as incomplete', () => {
    expect(allocateByLocation([{}, { metal: 'platinum' }])).toMatchObject([
      { value: 200_000, isIncomplete: true },
    ]);
  });
});
