import { buildHolding, buildLedger, buildPurchase } from '@/dev/builders';
import { selectPremiumReport } from '@/store/selectors';
import type { Purchase } from '@/types/purchase';

function buildReport(...purchases: Partial<Purchase>[]) {
  return selectPremiumReport(
    buildLedger({
      holdings: purchases.map((_, index) => buildHolding({ id: String(index) })),
      purchases: purchases.map((purchase, index) =>
        buildPurchase({ ...purchase, holdingId: String(index) }),
      ),
    }),
  );
}

describe('premiums of 10% on melt 100 and 2% on melt 900', () => {
  const report = buildReport(
    { price: 11_000, spotAtPurchase: 100, dealer: 'Coin fair' },
    { price: 91_800, spotAtPurchase: 900, dealer: ' coin FAIR' },
    { price: 5 },
  );

  it('average 6.0%', () => {
    expect(report.averagePercent).toBeCloseTo(6);
  });

  it('average 2.8% when weighted by melt', () => {
    expect(report.totalPremium?.percent).toBeCloseTo(2.8);
  });

  it('have the lower as best buy', () => {
    expect(report.bestBuy?.holding.id).toBe('1');
  });

  it('group under one dealer regardless of spelling', () => {
    expect(report.dealers).toMatchObject([{ dealer: 'Coin fair', purchaseCount: 2 }]);
  });

  it('leave a purchase without spot as unknown', () => {
    expect(report).toMatchObject({ knownCount: 2, unknownCount: 1 });
  });
});

describe('a foreign premium', () => {
  const purchase = { price: 11_000, spotAtPurchase: 100, currency: 'USD' } as const;

  it('is left out of the total without a rate', () => {
    expect(buildReport(purchase)).toMatchObject({ totalPremium: null, missingRateCount: 1 });
  });

  it('is converted at the rate of its cost', () => {
    expect(
      buildReport({ ...purchase, convertedCost: { amount: 8800, currency: 'GBP' } }).totalPremium
        ?.amount,
    ).toBe(800);
  });
});
