import fc from 'fast-check';

import { CURRENCIES } from '@/constants/currencies';
import { METALS } from '@/constants/metals';
import { PIECE_FORMS } from '@/constants/pieces';
import { WEIGHT_UNITS } from '@/constants/units';
import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildQuote,
  buildSnapshot,
} from '@/dev/builders';
import { deleteDisposal, upsertHolding, upsertRecords } from '@/domain/ledgerUpdates';
import { selectPositions } from '@/store/selectors';
import type { Ledger } from '@/types/ledger';

const text = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 12 }),
    fc.string(),
    fc.constantFrom('=1+1', "'=1", '-', 'Total', '# 1', '007', 'a,"b"\nc', 'Gold plated box'),
  )
  .map((value) => value.trim())
  .filter((value) => value !== '');
const optionalText = fc.option(text, { nil: undefined });
const amount = fc.nat(100_000_000);

const holdingFields = fc.record({
  name: text,
  metal: fc.constantFrom(...METALS),
  form: fc.constantFrom(...PIECE_FORMS),
  quantity: fc.integer({ min: 1, max: 50 }),
  grossWeight: fc.integer({ min: 500, max: 2_000_000 }).map((value) => value / 1000),
  weightUnit: fc.constantFrom(...WEIGHT_UNITS),
  fineness: fc.integer({ min: 1, max: 10_000 }).map((value) => value / 10_000),
  stoneGrams: fc.constantFrom(0, 0.25, 0.5),
  year: fc.option(fc.integer({ min: 1, max: 2027 }), { nil: undefined }),
  location: optionalText,
  serialNumber: optionalText,
  notes: optionalText,
});

const purchaseFields = fc.record({
  date: fc.constantFrom(undefined, '2024-04-03', '2025-03-14'),
  price: amount,
  postage: amount,
  vat: amount,
  currency: fc.constantFrom(...CURRENCIES),
  dealer: optionalText,
  spotAtPurchase: fc.integer({ min: 1000, max: 5_000_000 }).map((value) => value / 1000),
  spotSource: fc.constantFrom('recorded', 'manual'),
  convertedCost: fc.option(fc.record({ amount, currency: fc.constantFrom(...CURRENCIES) }), {
    nil: undefined,
  }),
});

/** The small range of ids makes later operations edit and dispose of earlier holdings. */
const holdingId = fc.nat(3).map((index) => `holding-${index}`);

const addOrEdit = fc
  .tuple(holdingId, holdingFields, fc.option(purchaseFields))
  .map(([id, fields, purchase]) => (ledger: Ledger) => {
    const position = selectPositions(ledger).find(({ holding }) => holding.id === id);
    const quantity = Math.max(
      fields.quantity,
      position ? position.holding.quantity - position.heldQuantity : 0,
    );
    return upsertHolding(
      ledger,
      buildHolding({ ...fields, id, quantity }),
      purchase && buildPurchase({ ...purchase, holdingId: id }),
    );
  });

const dispose = fc
  .tuple(holdingId, fc.uuid(), fc.integer({ min: 1, max: 20 }), amount)
  .map(([id, disposalId, quantity, proceeds]) => (ledger: Ledger) => {
    const heldQuantity = selectPositions(ledger).find(
      ({ holding }) => holding.id === id,
    )?.heldQuantity;
    if (!heldQuantity) return ledger;
    return upsertRecords(ledger, {
      disposals: [
        buildDisposal({
          id: disposalId,
          holdingId: id,
          quantity: Math.min(quantity, heldQuantity),
          proceeds,
        }),
      ],
    });
  });

const undo = fc
  .nat(3)
  .map((index) => (ledger: Ledger) => deleteDisposal(ledger, ledger.disposals[index]?.id));

/** A ledger reached by a random sequence of add, edit, dispose and undo. */
export const arbitraryLedger = fc
  .array(fc.oneof(addOrEdit, dispose, undo), { maxLength: 25, size: 'max' })
  .map((operations) =>
    operations.reduce(
      (ledger, applyOperation) => applyOperation(ledger),
      buildLedger({
        quotes: METALS.map((metal) => buildQuote({ metal, price: 1234.567 })),
        snapshots: [buildSnapshot({ date: '2025-03-14', fx: { USD: 1.27, EUR: 1.2 } })],
        settings: { csvIncludeLocations: true },
      }),
    ),
  );

/** Text that is dense in the characters of numbers, dates, units and purities. */
export const arbitraryCellText = fc.oneof(
  fc.string({
    unit: fc.constantFrom(...'0123456789.,/- e½%£$kg', 'ct', 'oz', 'Jan'),
    maxLength: 80,
  }),
  fc.string({ unit: 'binary' }),
);
