import { buildLedger } from '@/dev/builders';
import { importFile, importRow } from '@/tests/support/importFile';

import { decodeFile } from './decode';
import { findTables } from './table';

const HEADER = 'Item,Weight each (oz),Purity';

describe('a sheet with sections', () => {
  it('takes the metal from a heading', async () => {
    expect((await importFile(`${HEADER}\nSILVER\nBuffalo,1,.999`)).holdings).toMatchObject([
      { metal: 'silver' },
    ]);
  });

  it('holds nothing under a Sold heading', async () => {
    expect((await importFile(`${HEADER}\nSOLD\nGold bar,1,.999`)).holdings).toEqual([]);
  });

  it.each(['Silver subtotal', 'Total silver oz', 'Total (Silver)', 'Summe Silber'])(
    'ignores the row %p',
    async (label) => {
      expect(
        (await importFile(`${HEADER}\nSilver bar,1,.999\n${label},1,.999`)).holdings,
      ).toHaveLength(1);
    },
  );

  it('starts a new table at a different header', async () => {
    const sheets = await decodeFile(
      Buffer.from(
        `${HEADER}\nGold bar,1,.999\nItem,Weight (g),Purity,Cost\nSilver bar,100,.999,£90`,
      ),
    );

    expect(findTables(sheets).map(({ name }) => name)).toEqual(['From line 1', 'From line 3']);
  });
});

describe('a column in doubt', () => {
  it.each([
    ['quantityColumn', { Have: '10' }],
    ['priceColumn', { Cost: '£1200', Price: '£4000' }],
    ['priceColumn', { Total: '£30' }],
    ['grossWeightColumn', { Gross: '840' }],
    ['charges', { 'Total paid': '£308', VAT: '£50' }],
    ['spot', { Price: '£5', 'Spot price': '4000' }],
  ])('raises the question %s for %p', async (kind, cells) => {
    expect(await importRow(cells)).toMatchObject({ holdings: [], questions: [{ kind }] });
  });

  it('counts charges once when the total includes them', async () => {
    const { purchases } = await importRow(
      { 'Total paid': '£308', VAT: '£50', Shipping: '£8' },
      { 'charges:Total paid': 'included' },
    );

    expect(purchases).toMatchObject([{ price: 25_000, vat: 5000, postage: 800 }]);
  });

  it('does not read a VAT rate as an amount', async () => {
    expect((await importRow({ Price: '£800', 'VAT %': '20' })).purchases).toMatchObject([
      { vat: 0 },
    ]);
  });
});

describe('a row that could be misread', () => {
  it.each([
    { Qty: '20', 'Qty sold': '5' },
    { 'Order status': 'Cancelled' },
    { Type: 'Sell' },
    { Name: 'Bar SOLD' },
    { Status: 'Sold 2' },
    { Qty: 'none' },
    { Name: '10 x Britannia' },
    { Name: 'Tube of 25 Maples' },
    { Purity: '18K GP' },
    { Name: 'Gold clad tribute' },
    { Purity: '18k', Carat: '1.5' },
    { Metal: undefined, Type: 'Copper' },
    { Name: 'Washington Quarter', Year: '1985', Metal: '', Weight: '', Purity: '' },
  ])('is skipped for %p', async (cells) => {
    expect(await importRow(cells)).toMatchObject({
      holdings: [],
      skippedRows: [{ lineNumber: 2 }],
    });
  });

  it.each([
    [{ Metal: undefined, Name: 'Buffalo', Type: 'Silver' }, { holding: { metal: 'silver' } }],
    [{ Name: '9ct gold chain', Purity: undefined }, { fineGrams: 3.75 }],
    [{ Purity: '9ct (375)' }, { fineGrams: 3.75 }],
    [
      { Metal: undefined, Weight: undefined, AGW: '', ASW: '2' },
      { holding: { metal: 'silver', grossWeight: 2 } },
    ],
    [
      { Weight: undefined, 'Quantity (oz)': '10' },
      { heldQuantity: 1, holding: { grossWeight: 10 } },
    ],
    [{ Price: '£5', Postage: 'Free', Status: 'Delivered' }, { purchase: { postage: 0 } }],
    [
      { Price: '£5', Date: 'Mar 2021' },
      { purchase: { date: undefined }, holding: { notes: 'Bought: Mar 2021' } },
    ],
  ])('is read from %p', async (cells, expectedPosition) => {
    expect((await importRow(cells)).positions).toMatchObject([expectedPosition]);
  });

  it("asks about a sovereign's fine weight given with its purity", async () => {
    expect(
      (await importRow({ Name: 'Sovereign', Weight: '0.2354 oz', Purity: '22k' })).questions,
    ).toMatchObject([{ kind: 'catalogueWeight' }]);
  });

  it('is recognised after its current value changes', async () => {
    const { records } = await importFile(`${HEADER},Current value\nGold bar,1,.999,2800`);

    expect(
      (await importFile(`${HEADER},Current value\nGold bar,1,.999,2900`, {}, buildLedger(records)))
        .holdings,
    ).toEqual([]);
  });
});
