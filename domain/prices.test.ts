import { addMinutes } from 'date-fns/addMinutes';

import { buildQuote, buildSnapshot, TEST_NOW } from '@/dev/builders';

import { calculateGoldSilverRatio, isQuoteStale, mergeQuotes, resolvePrices } from './prices';

describe('isQuoteStale', () => {
  it.each([
    [60, false],
    [61, true],
    [-120, true],
  ])('at an age of %i minutes returns %p', (ageMinutes, expected) => {
    expect(isQuoteStale(buildQuote(), addMinutes(TEST_NOW, ageMinutes))).toBe(expected);
  });
});

describe('resolvePrices', () => {
  const quotes = [buildQuote({ currency: 'USD', price: 4000 })];
  const snapshot = buildSnapshot({ currency: 'USD', fx: { EUR: 0.9 } });

  it('has no price in a currency without a rate', () => {
    expect(resolvePrices(quotes, [], 'EUR').gold).toBeNull();
  });

  it('converts at the latest rate', () => {
    expect(resolvePrices(quotes, [snapshot], 'EUR').gold?.price).toBe(3600);
  });

  it('dates a converted quote by its older rate', () => {
    expect(resolvePrices(quotes, [snapshot], 'EUR').gold?.fetchedAt).toBe(snapshot.recordedAt);
  });
});

describe('mergeQuotes', () => {
  const oldQuote = buildQuote({ fetchedAt: '2026-11-01T00:00:00.000Z' });

  it('keeps the cached quote of a metal that was not fetched', () => {
    expect(mergeQuotes([oldQuote], [buildQuote({ metal: 'silver' })], TEST_NOW)).toContain(
      oldQuote,
    );
  });

  it('ignores a stale answer that is older than the cache', () => {
    expect(mergeQuotes([buildQuote()], [oldQuote], TEST_NOW)).toEqual([buildQuote()]);
  });

  it('replaces a manual quote with any fetched one', () => {
    expect(mergeQuotes([buildQuote({ isManual: true })], [oldQuote], TEST_NOW)).toEqual([oldQuote]);
  });
});

describe('calculateGoldSilverRatio', () => {
  it('is null without a silver price', () => {
    expect(calculateGoldSilverRatio(resolvePrices([buildQuote()], [], 'GBP'))).toBeNull();
  });
});
