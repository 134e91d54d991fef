import { sum } from 'd3-array';
import fc from 'fast-check';

import {
  selectPositions,
  selectPremiumReport,
  selectPrices,
  selectTotals,
} from '@/store/selectors';
import { arbitraryLedger } from '@/tests/support/arbitraries';

import { calculateAllocation } from './allocation';
import { calculateChangeSincePurchase } from './changeSincePurchase';
import { calculateCostBasis, calculateHeldCost } from './cost';
import { summarizeCost } from './costSummary';
import { calculateDailyChange } from './dailyChange';
import { listDisposalEntries } from './disposalLog';
import { parseLedger } from './ledgerValidation';

function collectNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(collectNumbers) : [];
}

describe('after any sequence of add, edit, dispose and undo', () => {
  it('held plus disposed equals acquired', () => {
    fc.assert(
      fc.property(arbitraryLedger, (ledger) => {
        expect(
          selectTotals(ledger).pieceCount + sum(ledger.disposals, ({ quantity }) => quantity),
        ).toBe(sum(ledger.holdings, ({ quantity }) => quantity));
      }),
    );
  });

  it('cost shares add up to the cost', () => {
    fc.assert(
      fc.property(arbitraryLedger, (ledger) => {
        for (const position of selectPositions(ledger).filter(({ purchase }) => purchase)) {
          const { price, postage, vat, currency } = position.purchase!;
          const disposedCost = sum(position.disposals, (disposal) =>
            calculateCostBasis(position, { ...disposal, currency }, []),
          );
          expect(disposedCost + calculateHeldCost(position, currency, [])!).toBe(
            price + postage + vat,
          );
        }
      }),
    );
  });

  it('the total equals the sum of its rows', () => {
    fc.assert(
      fc.property(arbitraryLedger, (ledger) => {
        expect(selectTotals(ledger).meltValue).toBe(
          sum(selectPositions(ledger), ({ meltValue }) => meltValue),
        );
      }),
    );
  });

  it.each(['metal', 'form', 'location'] as const)(
    'the shares by %s add up to the total',
    (dimension) => {
      fc.assert(
        fc.property(arbitraryLedger, (ledger) => {
          expect(
            sum(calculateAllocation(selectPositions(ledger), dimension), ({ value }) => value),
          ).toBe(selectTotals(ledger).meltValue);
        }),
      );
    },
  );

  it('every figure is finite', () => {
    fc.assert(
      fc.property(arbitraryLedger, (ledger) => {
        const positions = selectPositions(ledger);
        const figures = collectNumbers([
          positions.map((position) => calculateChangeSincePurchase(position, ledger)),
          selectPremiumReport(ledger),
          selectTotals(ledger),
          summarizeCost(positions, 'GBP', ledger.snapshots),
          listDisposalEntries(positions, ledger.snapshots),
          calculateDailyChange(ledger, selectTotals(ledger), selectPrices(ledger), '2027-01-08'),
        ]);
        expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
      }),
    );
  });

  it('the ledger is valid', () => {
    fc.assert(
      fc.property(arbitraryLedger, (ledger) => {
        expect(parseLedger(ledger)).toEqual(ledger);
      }),
    );
  });
});
