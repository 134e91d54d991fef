import { importFile, importRow } from '@/tests/support/importFile';

describe('weights', () => {
  it.each([
    [{ Weight: '1/10 oz' }, 3.11035],
    [{ Weight: '1½ ozt' }, 46.65522],
    [{ Weight: '0.5kg' }, 500],
    [{ Weight: '2 dwt' }, 3.11035],
    [{ Weight: '2', Unit: 'troy oz' }, 62.20695],
    [{ Weight: undefined, Grams: '12.5' }, 12.5],
    [{ 'Stones (g)': '1' }, 9],
    [{ 'Stone weight (ct)': '1.5' }, 9.7],
    [{ Weight: undefined, Purity: '22ct', AGW: '0.2354' }, 7.32176],
    [{ Weight: undefined, Purity: undefined, 'Fine oz': '1' }, 31.10348],
    [{ Weight: '1 oz', Purity: '22ct', AGW: '1' }, 31.10348],
    [{ Weight: '33.93 g', Purity: undefined, AGW: '1' }, 31.10348],
    [{ Qty: '4', Weight: undefined, 'Total weight (g)': '10' }, 10],
  ])('reads %p as %p fine grams', async (cells, expectedGrams) => {
    expect((await importRow(cells)).positions[0].fineGrams).toBeCloseTo(expectedGrams, 4);
  });
});

describe('purity', () => {
  it.each([
    ['Silver', '0.925', 0.925],
    ['Silver', '.925', 0.925],
    ['Silver', '925', 0.925],
    ['Silver', '92.5%', 0.925],
    ['Silver', 'Sterling', 0.925],
    ['Silver', '90', 0.9],
    ['Silver', '835/1000', 0.835],
    ['Gold', '999.9', 0.9999],
    ['Gold', '9999', 0.9999],
    ['Gold', '22ct', 22 / 24],
    ['Gold', '18k', 0.75],
    ['Gold', '9', 0.375],
    ['Silver (.500)', '', 0.5],
    ['9ct gold', '', 0.375],
  ])('reads %s %p as %p', async (Metal, Purity, fineness) => {
    expect((await importRow({ Metal, Purity })).holdings).toMatchObject([{ fineness }]);
  });
});

describe('metal', () => {
  it.each([
    [{ Metal: 'AG' }, 'silver'],
    [{ Metal: 'XPT' }, 'platinum'],
    [{ Metal: undefined, Name: 'Palladium bar' }, 'palladium'],
    [{ Metal: undefined, Name: 'Platinum Jubilee coin', Purity: '22ct' }, 'gold'],
  ])('reads %p as %s', async (cells, metal) => {
    expect((await importRow(cells)).holdings).toMatchObject([{ metal }]);
  });
});

describe('purchases', () => {
  it.each([
    ['£1,234.56', 'GBP'],
    ['1.234,56 €', 'EUR'],
    ["CHF 1'234.56", 'CHF'],
    ['1 234,56 EUR', 'EUR'],
    ['A$1234.56', 'AUD'],
  ])('reads the price %p', async (Price, currency) => {
    expect((await importRow({ Price })).purchases).toMatchObject([{ price: 123_456, currency }]);
  });

  it.each(['', '0', '£0.00', 'n/a'])('has no purchase for the price %p', async (Price) => {
    expect((await importRow({ Price })).positions).toMatchObject([{ purchase: null }]);
  });

  it('keeps a price without a date', async () => {
    expect((await importRow({ Price: '£5', Date: '' })).purchases).toMatchObject([
      { price: 500, date: undefined },
    ]);
  });

  it.each([
    '2024-06-30',
    '30/06/2024',
    '6/30/24',
    '30.06.2024',
    '30 Jun 2024',
    'June 30th, 2024',
    '30-Jun-24',
    '45473',
    '2024-06-30 23:30:00',
  ])('reads the date %p', async (date) => {
    expect((await importRow({ Price: '£5', Date: date })).purchases).toMatchObject([
      { date: '2024-06-30' },
    ]);
  });

  it('reads the charges in the currency column', async () => {
    const { purchases } = await importRow({
      Price: '500',
      Currency: 'EUR',
      Shipping: '9.50',
      VAT: '2',
      'Purchase spot per gram': '100',
    });

    expect(purchases).toMatchObject([
      { currency: 'EUR', postage: 950, vat: 200, spotAtPurchase: expect.closeTo(3110.35) },
    ]);
  });

  it('logs a sold row as a disposal', async () => {
    const { positions } = await importRow({
      Status: 'Sold',
      'Sale date': '2025-01-01',
      Proceeds: '£600',
    });

    expect(positions).toMatchObject([
      { heldQuantity: 0, disposals: [{ type: 'sold', date: '2025-01-01', proceeds: 60_000 }] },
    ]);
  });
});

describe('catalogue matches', () => {
  it.each([
    ['Sovereign 1911', 'gb-sov'],
    ['1oz Krugerrand', 'za-krugerrand-1-oz'],
    ['Silver Eagle', 'us-american-silver-eagle-1-oz'],
  ])('matches %p to %s', async (Name, catalogueId) => {
    expect((await importRow({ Name, Metal: '', Weight: '', Purity: '' })).holdings).toMatchObject([
      { catalogueId },
    ]);
  });
});

describe('questions', () => {
  const cases: [string, Record<string, string | undefined>, string, object][] = [
    ['numberFormat:Weight', { Weight: '7,988 g' }, 'comma', { holding: { grossWeight: 7.988 } }],
    ['numberFormat:Weight', { Weight: '7,988 g' }, 'point', { holding: { grossWeight: 7988 } }],
    [
      'dateFormat:Date',
      { Price: '£5', Date: '03/04/2024' },
      'monthFirst',
      { purchase: { date: '2024-03-04' } },
    ],
    ['dollarCurrency:Price', { Price: '$5' }, 'CAD', { purchase: { currency: 'CAD' } }],
    ['currency:Price', { Price: '5' }, 'CHF', { purchase: { currency: 'CHF' } }],
    ['weightUnit:Weight', { Weight: '2' }, 'ozt', { holding: { weightUnit: 'ozt' } }],
    ['basis:Weight', { Qty: '4' }, 'total', { holding: { grossWeight: 2.5 } }],
    [
      'basis:Price',
      { Qty: '4', Weight: undefined, 'Weight each': '1 g', Price: '£5' },
      'each',
      { purchase: { price: 2000 } },
    ],
    ['fineWeight:Weight', { Purity: undefined }, 'fine', { fineGrams: 10 }],
    ['metal:Metal', { Metal: '' }, 'silver', { holding: { metal: 'silver' } }],
    [
      'catalogueWeight:Weight',
      { Name: 'Krugerrand', Weight: '1 oz', Purity: '22ct' },
      'catalogue',
      { holding: { grossWeight: 33.93 } },
    ],
    [
      'catalogueWeight:Weight',
      { Name: 'Gold Eagle', Weight: '1/2 oz', Purity: '.9167' },
      'sheet',
      { holding: { grossWeight: 0.5 } },
    ],
  ];

  it.each(cases)('proposes nothing until %s is answered for %p', async (id, cells) => {
    const [kind, column] = id.split(':');

    expect(await importRow(cells)).toMatchObject({ holdings: [], questions: [{ kind, column }] });
  });

  it.each(cases)('applies the answer to %s for %p', async (id, cells, answer, expectedPosition) => {
    expect((await importRow(cells, { [id]: answer })).positions).toMatchObject([expectedPosition]);
  });

  it.each([
    ['1,000', '7,98'],
    ['1.000', '7.98'],
  ])('asks about %p beside %p', async (firstWeight, secondWeight) => {
    const proposal = await importFile(
      `Metal;Grams;Purity\nGold;${firstWeight};22\nGold;${secondWeight};22`,
    );

    expect(proposal).toMatchObject({ holdings: [], questions: [{ kind: 'numberFormat' }] });
  });

  it('reads "1,000" as 1 in a column padded to three decimals', async () => {
    const { holdings } = await importFile('Metal;Grams;Purity\nGold;1,000;22\nGold;0,500;22');

    expect(holdings[0].grossWeight).toBe(1);
  });

  it("takes a column's format from its other cells", async () => {
    const { positions } = await importFile(
      'Metal;Grams;Purity;Price;Date\nGold;7,988;22;5 €;03/04/2024\nGold;3,99;22;5 €;25/04/2024',
    );

    expect(positions[0]).toMatchObject({
      holding: { grossWeight: 7.988 },
      purchase: { date: '2024-04-03' },
    });
  });
});

describe('skipped rows', () => {
  it.each([
    [{ Metal: 'Copper' }, "isn't solid gold"],
    [{ Metal: 'Nickel silver' }, 'base alloy'],
    [{ Metal: 'Nordic gold' }, 'base alloy'],
    [{ Name: 'Gold-filled watch' }, 'filled'],
    [{ Metal: 'Silver plated' }, 'plated'],
    [{ Metal: 'Silver', Purity: '18' }, "isn't a purity of silver"],
    [{ Purity: '10g' }, "isn't a purity"],
    [{ Purity: '1911' }, "isn't a purity"],
    [{ Weight: '2 lb' }, "isn't in g"],
    [{ Weight: '2 x 5 g' }, "isn't a number"],
    [{ Qty: '2.5' }, 'whole number'],
    [{ Qty: '0' }, 'at least 1'],
    [{ Price: '-£5' }, 'negative'],
    [{ Price: '£2k' }, 'plain amount'],
    [{ Price: '¥500' }, 'currency that Cupel supports'],
    [{ Price: '£5', Postage: '€1' }, "isn't in GBP"],
    [{ Price: '£5', Date: '31/02/2024' }, 'full date'],
    [{ Price: '£5', Date: '2030-01-01' }, 'future'],
    [{ Status: 'Sold' }, 'no sale date'],
    [{ Name: 'x'.repeat(121) }, '120 characters'],
    [{ Name: 'Britannia', Weight: '', Purity: '' }, 'exactly one catalogue piece'],
  ])('skips %p with the reason %p', async (cells, reason) => {
    expect(await importRow(cells)).toMatchObject({
      holdings: [],
      skippedRows: [{ lineNumber: 2, reason: expect.stringContaining(reason) }],
    });
  });
});
