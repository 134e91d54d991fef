import { buildHolding, buildLedger, buildQuote, TEST_NOW } from '@/dev/builders';

import { recordExchangeRates, recordFetchedQuotes, syncSnapshotTotals } from './snapshotRecording';

const ledger = buildLedger({ holdings: [buildHolding()] });
const fetchedLedger = recordFetchedQuotes(ledger, [buildQuote({ price: 2000 })], TEST_NOW);
const staleQuote = buildQuote({ price: 1900, fetchedAt: '2026-11-01T00:00:00.000Z' });

describe('recordFetchedQuotes', () => {
  it("writes a snapshot on the day's first fetch", () => {
    expect(fetchedLedger.snapshots).toMatchObject([
      { date: '2027-01-08', currency: 'GBP', spot: { gold: 2000 }, totalValue: 200_000 },
    ]);
  });

  it('fills only missing prices on a later fetch', () => {
    const laterQuotes = [buildQuote({ price: 2100 }), buildQuote({ metal: 'silver', price: 30 })];

    expect(recordFetchedQuotes(fetchedLedger, laterQuotes, TEST_NOW).snapshots).toMatchObject([
      { spot: { gold: 2000, silver: 30 } },
    ]);
  });

  it('records no price in another currency', () => {
    expect(
      recordFetchedQuotes(
        fetchedLedger,
        [buildQuote({ metal: 'silver', currency: 'USD' })],
        TEST_NOW,
      ).snapshots[0].spot,
    ).toEqual({ gold: 2000 });
  });

  it('records no stale price', () => {
    expect(recordFetchedQuotes(ledger, [staleQuote], TEST_NOW).snapshots[0].spot).toEqual({});
  });

  it('counts a stale price in totalValue', () => {
    expect(recordFetchedQuotes(ledger, [staleQuote], TEST_NOW).snapshots[0].totalValue).toBe(
      190_000,
    );
  });
});

describe('syncSnapshotTotals', () => {
  const editedLedger = {
    ...fetchedLedger,
    holdings: [buildHolding({ quantity: 3 })],
    quotes: [buildQuote({ price: 2500 })],
  };

  it("follows an edit at the snapshot's own prices", () => {
    expect(syncSnapshotTotals(editedLedger, '2027-01-08').snapshots).toMatchObject([
      { totalValue: 600_000, fineOzt: { gold: 3 } },
    ]);
  });

  it('leaves the snapshot unchanged after midnight', () => {
    expect(syncSnapshotTotals(editedLedger, '2027-01-09').snapshots[0].totalValue).toBe(200_000);
  });
});

describe('recordExchangeRates', () => {
  it("divides by the same refresh's gold price", () => {
    const goldQuotes = [buildQuote({ price: 2400 }), buildQuote({ price: 3000, currency: 'USD' })];

    expect(recordExchangeRates(fetchedLedger, goldQuotes, TEST_NOW).snapshots[0].fx).toEqual({
      GBP: 1,
      USD: 1.25,
    });
  });

  it('derives no rate from a stale quote', () => {
    expect(
      recordExchangeRates(
        fetchedLedger,
        [buildQuote(), { ...staleQuote, currency: 'USD' }],
        TEST_NOW,
      ).snapshots[0].fx,
    ).toEqual({ GBP: 1 });
  });
});
