import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildQuote,
  buildSnapshot,
} from '@/dev/builders';
import { selectPositions } from '@/store/selectors';

import { calculateChangeSincePurchase } from './changeSincePurchase';
import { calculateCostBasis, calculateHeldCost, calculateRealisedGain, convertCost } from './cost';

describe('a gift of 1 of 3 coins that cost 1,530', () => {
  const gift = buildDisposal({ type: 'gifted', proceeds: 0 });
  const ledger = buildLedger({
    holdings: [buildHolding({ quantity: 3 })],
    purchases: [buildPurchase({ price: 153_000 })],
    disposals: [gift],
    quotes: [buildQuote({ price: 600 })],
  });
  const [position] = selectPositions(ledger);

  it('realises −510', () => {
    expect(calculateRealisedGain(position, gift, [])).toBe(-51_000);
  });

  it('leaves a cost of 1,020', () => {
    expect(calculateHeldCost(position, 'GBP', [])).toBe(102_000);
  });

  it('leaves a change of +180 at a melt of 600 each', () => {
    expect(calculateChangeSincePurchase(position, ledger)?.amount).toBe(18_000);
  });
});

describe('calculateCostBasis', () => {
  const disposals = ['a', 'b', 'c'].map((id) => buildDisposal({ id }));
  const holdings = [buildHolding({ quantity: 3 })];

  it('divides 100.00 among three sales without a remainder', () => {
    const [position] = selectPositions(
      buildLedger({ holdings, purchases: [buildPurchase({ price: 10_000 })], disposals }),
    );

    expect(disposals.map((disposal) => calculateCostBasis(position, disposal, []))).toEqual([
      3333, 3334, 3333,
    ]);
  });

  it('is null without a purchase', () => {
    const [position] = selectPositions(buildLedger({ holdings, disposals }));

    expect(calculateCostBasis(position, disposals[0], [])).toBeNull();
  });
});

describe('a purchase of USD 1,000', () => {
  const purchase = buildPurchase({ date: '2025-03-14', price: 100_000, currency: 'USD' });
  const latestSnapshot = buildSnapshot({ currency: 'USD', fx: { GBP: 0.7 } });

  it.each([
    ['2025-03-14', 80_000],
    ['2025-03-07', 80_000],
    ['2025-03-06', null],
    ['2025-03-15', null],
  ])('with a rate of 0.80 recorded on %s costs %p pence', (date, expectedCost) => {
    const snapshots = [buildSnapshot({ date, currency: 'USD', fx: { GBP: 0.8 } }), latestSnapshot];

    expect(convertCost(purchase, 'GBP', snapshots)).toBe(expectedCost);
  });

  it('uses convertedCost when no rate is recorded', () => {
    expect(
      convertCost({ ...purchase, convertedCost: { amount: 81_000, currency: 'GBP' } }, 'GBP', [
        latestSnapshot,
      ]),
    ).toBe(81_000);
  });

  it('has its change in USD when no rate is recorded', () => {
    const ledger = buildLedger({
      holdings: [buildHolding()],
      purchases: [purchase],
      snapshots: [latestSnapshot],
      quotes: [buildQuote({ price: 1400 })],
    });

    expect(calculateChangeSincePurchase(selectPositions(ledger)[0], ledger)).toEqual({
      amount: 100_000,
      percent: 100,
      currency: 'USD',
    });
  });
});
