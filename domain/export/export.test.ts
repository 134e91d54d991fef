import Papa from 'papaparse';

import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildQuote,
  type LedgerOverrides,
} from '@/dev/builders';
import { selectPositions } from '@/store/selectors';

import { buildDisposalsCsv } from './disposalsCsv';
import { buildHoldingsCsv } from './holdingsCsv';

function exportFirstRow(buildCsv: typeof buildHoldingsCsv, overrides: LedgerOverrides) {
  const ledger = buildLedger({ holdings: [buildHolding()], ...overrides });
  return Papa.parse<Record<string, string>>(buildCsv(selectPositions(ledger), ledger), {
    header: true,
  }).data[0];
}

describe('buildHoldingsCsv', () => {
  it('writes a byte order mark before the header of an empty ledger', () => {
    expect(buildHoldingsCsv([], buildLedger())).toMatch(/^\uFEFFName,Metal,.*,Holding ID\r\n$/);
  });

  it('writes plain numbers with their currencies', () => {
    expect(
      exportFirstRow(buildHoldingsCsv, {
        purchases: [buildPurchase({ price: 123_456 })],
        quotes: [buildQuote()],
      }),
    ).toMatchObject({
      'Melt value': '2000',
      'Melt currency': 'GBP',
      'Total price': '1234.56',
      'Purchase currency': 'GBP',
      'Purchase date': '2025-03-14',
    });
  });

  it('leaves an unknown figure empty', () => {
    expect(exportFirstRow(buildHoldingsCsv, {})).toMatchObject({
      'Melt value': '',
      'Total price': '',
      Premium: '',
    });
  });

  it.each(['=1+1', '+1', '-1', '@A1', '=A1\nsecond line', '000123'])(
    'keeps %p as text',
    (notes) => {
      expect(exportFirstRow(buildHoldingsCsv, { holdings: [buildHolding({ notes })] }).Notes).toBe(
        `'${notes}`,
      );
    },
  );
});

describe('buildDisposalsCsv', () => {
  it('writes a loss as a negative number', () => {
    expect(
      exportFirstRow(buildDisposalsCsv, {
        purchases: [buildPurchase()],
        disposals: [buildDisposal({ proceeds: 45_050 })],
      }),
    ).toMatchObject({ Proceeds: '450.5', 'Cost basis': '500', 'Realised gain': '-49.5' });
  });
});
