import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildQuote,
} from '@/dev/builders';
import { selectPositions } from '@/store/selectors';

import { buildCostSteps, clipCostSteps, summarizeCost } from './costSummary';

const positions = selectPositions(
  buildLedger({
    holdings: [
      buildHolding({ quantity: 3 }),
      buildHolding({ id: 'inherited' }),
      buildHolding({ id: 'foreign' }),
    ],
    purchases: [
      buildPurchase({ price: 450_000 }),
      buildPurchase({ holdingId: 'foreign', currency: 'USD' }),
    ],
    disposals: [buildDisposal()],
    quotes: [buildQuote()],
  }),
);

describe('summarizeCost', () => {
  const summary = summarizeCost(positions, 'GBP', []);

  it('compares cost with the melt of the same pieces', () => {
    expect(summary).toMatchObject({ cost: 300_000, change: { amount: 100_000 } });
  });

  it('averages cost over the fine weight of the same pieces', () => {
    expect(summary.costPerFineGram).toBeCloseTo(48.226);
  });

  it('counts what it leaves out', () => {
    expect(summary).toMatchObject({ missingPurchaseCount: 1, missingRateCount: 1 });
  });
});

describe('cost steps', () => {
  const steps = buildCostSteps(positions, 'GBP', []);

  it('follow the cost of the pieces held', () => {
    expect(steps).toEqual([
      { date: '2025-03-14', value: 450_000, hasPurchase: true },
      { date: '2026-11-03', value: 300_000, hasPurchase: false },
    ]);
  });

  it('carry an earlier cost into a range', () => {
    expect(clipCostSteps(steps, '2026-01-01', '2026-12-31').map(({ value }) => value)).toEqual([
      450_000, 300_000, 300_000,
    ]);
  });
});
