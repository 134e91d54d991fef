import { buildHolding, buildLedger, buildQuote, buildSnapshot } from '@/dev/builders';
import { selectPrices, selectTotals } from '@/store/selectors';
import type { DailySnapshot } from '@/types/spot';

import { calculateDailyChange, calculateSpotChangePercent } from './dailyChange';

function compareWithSnapshot(snapshot: Partial<DailySnapshot>, quantity = 1) {
  const ledger = buildLedger({
    holdings: [buildHolding({ quantity })],
    quotes: [buildQuote({ price: 2100 })],
    snapshots: [buildSnapshot(snapshot)],
  });
  return calculateDailyChange(ledger, selectTotals(ledger), selectPrices(ledger), '2027-01-08');
}

describe('calculateDailyChange', () => {
  it("ignores today's snapshot", () => {
    expect(compareWithSnapshot({ date: '2027-01-08' })).toBeNull();
  });

  it("converts the earlier total at that snapshot's rate", () => {
    expect(
      compareWithSnapshot({ currency: 'USD', totalValue: 250_000, fx: { GBP: 0.8 } })?.change,
    ).toEqual({ amount: 10_000, percent: 5, currency: 'GBP' });
  });

  it.each([
    [1, null],
    [2, 210_000],
  ])('with %i ozt now held attributes %p to added pieces', (quantity, expectedAmount) => {
    expect(compareWithSnapshot({}, quantity)?.amountFromPieces).toBe(expectedAmount);
  });

  it('has no percentage from zero', () => {
    expect(compareWithSnapshot({ totalValue: 0 })?.change?.percent).toBeNull();
  });

  it('has no change from an incomplete total', () => {
    expect(compareWithSnapshot({ totalValue: null })?.change).toBeNull();
  });
});

describe('calculateSpotChangePercent', () => {
  it('compares with the last recorded day', () => {
    expect(
      calculateSpotChangePercent(buildQuote({ price: 2100 }), [buildSnapshot()], '2027-01-08'),
    ).toBe(5);
  });
});
