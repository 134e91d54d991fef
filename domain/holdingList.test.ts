import { buildHolding, buildLedger, buildPurchase, buildQuote } from '@/dev/builders';
import { selectPositions } from '@/store/selectors';

import { buildSearchIndex, searchPositions } from './holdingFilter';
import { sortPositions } from './holdingSort';
import type { Position } from './positions';

const positions = selectPositions(
  buildLedger({
    holdings: [
      buildHolding({ id: 'a', metal: 'silver', quantity: 9, notes: 'Achat à Genève' }),
      buildHolding({ id: 'b', name: 'Half Sovereign' }),
      buildHolding({ id: 'c', quantity: 2 }),
    ],
    purchases: [
      buildPurchase({ holdingId: 'b', date: '2026-01-01', spotAtPurchase: 400, dealer: 'Harbour' }),
      buildPurchase({ holdingId: 'c', date: '2020-01-01', spotAtPurchase: 240 }),
    ],
    quotes: [buildQuote()],
  }),
);

function joinIds(result: Position[]) {
  return result.map(({ holding }) => holding.id).join('');
}

describe('sortPositions', () => {
  it.each([
    ['value', 'descending', 'cba'],
    ['value', 'ascending', 'bca'],
    ['premium', 'descending', 'bca'],
    ['premium', 'ascending', 'cba'],
    ['fineWeight', 'descending', 'acb'],
    ['date', 'descending', 'bac'],
  ] as const)('orders by %s %s as %s', (key, direction, expectedIds) => {
    expect(joinIds(sortPositions(positions, { key, direction }))).toBe(expectedIds);
  });
});

describe('searchPositions', () => {
  it.each([
    ['SOV half', 'b'],
    ['geneve', 'a'],
    ['harbour', 'b'],
    [' ', 'abc'],
  ])('matches %p to %s', (query, expectedIds) => {
    expect(joinIds(searchPositions(buildSearchIndex(positions, false), query))).toBe(expectedIds);
  });

  it('does not match a dealer in stealth mode', () => {
    expect(searchPositions(buildSearchIndex(positions, true), 'harbour')).toEqual([]);
  });
});
