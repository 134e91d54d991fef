import { set } from 'react-hook-form';

import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildSnapshot,
  type LedgerOverrides,
} from '@/dev/builders';
import { GERMAN_REGION } from '@/dev/regions';
import { selectPositions } from '@/store/selectors';
import { FORM_CONTEXT, getErrorPaths } from '@/tests/support/formContext';

import { calculateFineGrams } from '../fineWeight';
import { createHoldingFormSchema } from './holdingForm';
import { buildEditValues } from './holdingFormValues';

const sovereign = buildHolding({
  catalogueId: 'gb-sov',
  grossWeight: 7.98,
  weightUnit: 'g',
  fineness: 0.9167,
  quantity: 3,
});
const purchase = buildPurchase({ spotAtPurchase: 2301.123456, spotSource: 'recorded' });

/** Opens a stored holding in the form, types `textsByPath` and parses the result. */
function parseEdit(
  textsByPath: Record<string, unknown>,
  overrides: LedgerOverrides = {},
  region = FORM_CONTEXT.region,
) {
  const ledger = buildLedger({ holdings: [sovereign], purchases: [purchase], ...overrides });
  const context = {
    ...FORM_CONTEXT,
    region,
    snapshots: ledger.snapshots,
    original: selectPositions(ledger)[0],
  };
  const values = buildEditValues(context.original, context);
  for (const [path, text] of Object.entries(textsByPath)) set(values, path, text);
  return createHoldingFormSchema(values, context).safeParse(values);
}

describe('the holding form schema', () => {
  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(121)],
    ['notes', 'x'.repeat(2001)],
    ['quantity', '2.5'],
    ['quantity', '0'],
    ['quantity', '1000001'],
    ['weight.grossWeight', '1e3'],
    ['weight.grossWeight', '12abc'],
    ['weight.grossWeight', ''],
    ['weight.stoneGrams', '8'],
    ['weight.purity.fineness', '22'],
    ['weight.purity.fineness', '0'],
    ['purchase.price', '-5'],
    ['purchase.price', ''],
    ['purchase.spot', '0'],
    ['purchase.date', '2027-01-09'],
  ])('reports an error under %s (%#)', (path, text) => {
    expect(getErrorPaths(parseEdit({ [path]: text }))).toEqual([path]);
  });

  it("asks for a missing name in the user's words", () => {
    expect(parseEdit({ name: '' }).error?.issues[0].message).toBe('Enter a name.');
  });

  it.each([
    ['.900', 0.9],
    ['925', 0.925],
    ['999.9', 0.9999],
    ['9999', 0.9999],
  ])('reads the fineness %p as %p', (text, expectedFineness) => {
    expect(parseEdit({ 'weight.purity.fineness': text }).data?.holding.fineness).toBe(
      expectedFineness,
    );
  });

  it.each([
    ['26.73', '.900', FORM_CONTEXT.region, 24.057],
    ['7,988', '0,9167', GERMAN_REGION, 7.3226],
  ])('derives the fine weight of %s g at %s', (grossWeight, fineness, region, expectedGrams) => {
    const { data } = parseEdit(
      { 'weight.grossWeight': grossWeight, 'weight.purity.fineness': fineness },
      {},
      region,
    );

    expect(calculateFineGrams(data!.holding, 1)).toBeCloseTo(expectedGrams, 4);
  });

  it.each([
    { 'weight.purity.karat': '25', 'weight.purity.fineness': '.9995' },
    { hasPurchase: false, 'purchase.price': 'x' },
    { 'purchase.convertedCost': 'x' },
  ])('ignores a hidden invalid field in %p', (textsByPath) => {
    expect(parseEdit(textsByPath).success).toBe(true);
  });

  it.each([sovereign, buildHolding({ grossWeight: 0.1, karat: 22, fineness: 22 / 24 })])(
    'saves an unedited holding unchanged (%#)',
    (holding) => {
      const { data } = parseEdit({}, { holdings: [holding] });

      expect([
        { ...holding, ...data!.holding },
        { ...purchase, ...data!.purchase },
      ]).toEqual([holding, purchase]);
    },
  );

  it.each([
    ['weight.grossWeight', '7.9', undefined],
    ['weight.weightUnit', 'dwt', undefined],
    ['weight.stoneGrams', '1', undefined],
    ['weight.purity.fineness', '0.9', undefined],
    ['metal', 'silver', undefined],
    ['name', 'Gift', 'gb-sov'],
    ['form', 'jewellery', 'gb-sov'],
  ])('after %s becomes %p has catalogueId %p', (path, text, expectedId) => {
    expect(parseEdit({ [path]: text }).data!.holding.catalogueId).toBe(expectedId);
  });

  it.each([
    ['quantity', '1'],
    ['purchase.date', '2026-12-01'],
  ])('refuses a %s that contradicts a disposal', (path, text) => {
    expect(
      getErrorPaths(parseEdit({ [path]: text }, { disposals: [buildDisposal({ quantity: 2 })] })),
    ).toEqual([path]);
  });

  it('multiplies a price for each by the quantity', () => {
    expect(
      parseEdit({ 'purchase.price': '510', 'purchase.priceBasis': 'each' }).data?.purchase?.price,
    ).toBe(153_000);
  });

  it('converts a spot typed per gram', () => {
    expect(
      parseEdit({ 'purchase.spot': '100', 'purchase.spotUnit': 'g' }).data?.purchase,
    ).toMatchObject({ spotAtPurchase: 3110.34768, spotSource: 'manual' });
  });

  it.each([
    [{ 'purchase.date': '2027-01-07' }, 2000],
    [{ 'purchase.date': '2027-01-07', 'purchase.currency': 'USD' }, 2500],
    [{ metal: 'silver' }, undefined],
  ])('after %p looks up spotAtPurchase as %p', (textsByPath, expectedSpot) => {
    expect(
      parseEdit(textsByPath, { snapshots: [buildSnapshot({ fx: { USD: 1.25 } })] }).data!.purchase!
        .spotAtPurchase,
    ).toBe(expectedSpot);
  });

  it('stores a typed foreign cost with the display currency', () => {
    expect(
      parseEdit({ 'purchase.currency': 'USD', 'purchase.convertedCost': '400' }).data?.purchase
        ?.convertedCost,
    ).toEqual({ amount: 40_000, currency: 'GBP' });
  });
});
