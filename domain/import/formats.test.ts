import fc from 'fast-check';

import { readFixture } from '@/dev/readFixture';
import { selectPositions } from '@/store/selectors';
import { arbitraryLedger } from '@/tests/support/arbitraries';
import { importFile } from '@/tests/support/importFile';

import { calculateHeldCost } from '../cost';
import { buildHoldingsCsv } from '../export/holdingsCsv';
import type { Position } from '../positions';

describe('a StakTrakr export', () => {
  const bytes = readFixture('import/staktrakr.csv');

  it('reads German prices per piece', async () => {
    expect((await importFile(bytes)).purchases[0]).toMatchObject({
      price: 241_050,
      currency: 'EUR',
      dealer: 'Coin fair',
    });
  });

  it('reads troy ounces whatever the unit column says', async () => {
    expect((await importFile(bytes)).positions[0].fineGrams).toBeCloseTo(39.995, 2);
  });

  it('logs a disposition in its own currency', async () => {
    expect((await importFile(bytes)).disposals).toMatchObject([
      { quantity: 10, proceeds: 31_000, currency: 'USD' },
    ]);
  });

  it('skips a face value', async () => {
    expect((await importFile(bytes)).skippedRows).toMatchObject([
      { lineNumber: 5, reason: expect.stringContaining('face value') },
    ]);
  });
});

describe('a Numista export', () => {
  it('reads the precious rows', async () => {
    expect(await importFile(readFixture('import/numista.csv'))).toMatchObject({
      positions: [
        {
          holding: { grossWeight: 11.31, fineness: 0.5, quantity: 4, form: 'coin' },
          purchase: { price: 2600, currency: 'GBP' },
        },
      ],
      skippedRows: [{ lineNumber: 3 }],
    });
  });
});

describe('a TroyStack export', () => {
  it('reads fine ounces with charges for the row', async () => {
    expect((await importFile(readFixture('import/troystack.csv'))).positions).toMatchObject([
      {
        fineGrams: expect.closeTo(62.207),
        purchase: {
          price: 480_000,
          vat: 1200,
          postage: 995,
          currency: 'USD',
          spotAtPurchase: 2330,
        },
      },
    ]);
  });
});

describe("Cupel's own export of any ledger", () => {
  const arbitraryExport = arbitraryLedger
    .filter(({ holdings }) => holdings.length > 0)
    .map((ledger) => ({
      ledger,
      positions: selectPositions(ledger),
      csv: buildHoldingsCsv(selectPositions(ledger), ledger),
    }));

  function getHeldFigures(position: Position) {
    return [
      position.heldQuantity,
      position.fineGrams,
      position.purchase && calculateHeldCost(position, position.purchase.currency, []),
    ];
  }

  function omitIdentity({ holding, purchase }: Position) {
    return [
      { ...holding, id: '', importHash: '', createdAt: '', updatedAt: '' },
      purchase && { ...purchase, id: '', holdingId: '' },
    ];
  }

  it('imports with the same held figures', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryExport, async ({ positions, csv }) => {
        expect((await importFile(csv)).positions.map(getHeldFigures)).toEqual(
          positions.filter(({ heldQuantity }) => heldQuantity > 0).map(getHeldFigures),
        );
      }),
    );
  });

  it('imports every field of undisposed holdings', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryExport, async ({ ledger }) => {
        const positions = selectPositions({ ...ledger, disposals: [] });
        expect(
          (await importFile(buildHoldingsCsv(positions, ledger))).positions.map(omitIdentity),
        ).toEqual(positions.map(omitIdentity));
      }),
    );
  });

  it('adds nothing to the ledger that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryExport, async ({ ledger, csv }) => {
        expect((await importFile(csv, {}, ledger)).holdings).toEqual([]);
      }),
    );
  });
});
