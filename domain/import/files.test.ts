import fc from 'fast-check';
import { zipSync } from 'fflate';

import { buildLedger } from '@/dev/builders';
import { buildWorkbook } from '@/dev/buildWorkbook';
import { arbitraryCellText } from '@/tests/support/arbitraries';
import { importFile } from '@/tests/support/importFile';
import { UserFacingError } from '@/utils/errors';

import { parseLedger } from '../ledgerValidation';
import { buildTemplateCsv } from './template';

const HEADER = 'Name,Metal,Weight (g),Purity,Price,Date';
const ROW = 'Napoléon,Gold,6.45,900,£310.50,2024-06-30';
const SHEET = `${HEADER}\n${ROW}\n`;
const EXPECTED = {
  holdings: [{ name: 'Napoléon', metal: 'gold', grossWeight: 6.45, fineness: 0.9 }],
  purchases: [{ price: 31_050, currency: 'GBP', date: '2024-06-30' }],
  skippedRows: [],
  questions: [],
};

describe('a sheet as people save it', () => {
  it.each([
    ['plain CSV', SHEET],
    ['semicolons with decimal commas', SHEET.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', SHEET.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${SHEET.replaceAll(',', ';')}`],
    ['CRLF', SHEET.replaceAll('\n', '\r\n')],
    ['CR', SHEET.replaceAll('\n', '\r')],
    ['a UTF-8 byte order mark', `\uFEFF${SHEET}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${SHEET}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${SHEET}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(SHEET, 'latin1')],
    ['a first accent late in the file', `${HEADER}${'\n'.repeat(50_000)}${ROW}`],
    ['title rows', `My stack, 2024\n\n${SHEET}`],
    ['comment rows', `# exported today\n${SHEET}# the end\n`],
    ['empty rows', `${HEADER}\n,,,,,\n\n${ROW}\n,,,,,`],
    ['a total row', `${SHEET}Total,,6.45,,£310.50,`],
    ['a repeated header', `${SHEET}${HEADER}`],
    ['trailing delimiters', `${HEADER}\n${ROW},,`],
    [
      'reordered, respelled headers',
      ' purchase_DATE ,FINENESS,item,PricePaid,metal,gross-weight g\n2024-06-30,900,Napoléon,£310.50,Gold,6.45',
    ],
    [
      'xlsx',
      buildWorkbook([
        ['Name', 'Metal', 'Weight (g)', 'Purity', 'Price (GBP)', 'Date'],
        ['Napoléon', 'Gold', 6.45, 0.9, 310.5, { dateSerial: 45_473 }],
      ]),
    ],
  ])('gives the same holdings with %s', async (_name, content) => {
    expect(await importFile(content)).toMatchObject(EXPECTED);
  });

  it('asks nothing about a filled-in template', async () => {
    const row = 'Sovereign,Gold,Coin,2,7.98,g,22ct,,1911,,Safe,2024-06-30,1020,5,0,GBP,Fair,1840,';

    expect(await importFile(buildTemplateCsv() + row)).toMatchObject({
      questions: [],
      holdings: [{ year: 1911, location: 'Safe' }],
      purchases: [{ price: 102_000, spotAtPurchase: 1840 }],
    });
  });

  it('numbers lines as they are in the file', async () => {
    const { skippedRows } = await importFile(
      `${HEADER}\n"Two\nlines",Gold,1,900,,\n\nPenny,Copper,9,,,`,
    );

    expect(skippedRows).toMatchObject([{ lineNumber: 5 }]);
  });

  it.each(['Bar,Gold,20,999,£1,040.00,2024-06-30', 'Bar,Gold,20,999,£1,040.00,'])(
    'skips %p, whose unquoted comma shifts its cells',
    async (row) => {
      expect((await importFile(`${SHEET}${row}\n${row}`)).holdings).toHaveLength(1);
    },
  );

  it.each([
    ['CSV', () => HEADER + `\n${ROW}`.repeat(10_000)],
    ['xlsx', () => buildWorkbook([HEADER.split(','), ...Array(10_000).fill(ROW.split(','))])],
  ])('imports 10,000 rows of %s without a global Worker', async (_name, createContent) => {
    expect('Worker' in globalThis).toBe(false);
    expect((await importFile(createContent())).holdings).toHaveLength(10_000);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['is empty', () => ''],
    ['no rows under', () => HEADER],
    ['is a PDF', () => '%PDF-1.7'],
    ['old .xls', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
    ['10 MB at most', () => new Uint8Array(11 * 1024 * 1024)],
    ['20,000 holdings at most', () => HEADER + `\n${ROW}`.repeat(20_001)],
    [
      'more than 60 MB',
      () => zipSync({ 'xl/sheet.xml': new Uint8Array(61 * 1024 * 1024) }, { level: 1 }),
    ],
    ["isn't an .xlsx", () => zipSync({ 'content.xml': new Uint8Array(1) })],
    ['Line 2 has an unmatched quotation mark', () => `${HEADER}\n"${ROW}\n${ROW}`],
  ])('is refused with %p', async (expectedMessage, createContent) => {
    await expect(importFile(createContent())).rejects.toThrow(expectedMessage);
  });
});

describe('importing again', () => {
  it('adds nothing after an edit', async () => {
    const { holdings } = await importFile(SHEET + ROW);
    const ledger = buildLedger({
      holdings: holdings.map((holding) => ({ ...holding, name: 'Edited' })),
    });

    expect(await importFile(SHEET + ROW, {}, ledger)).toMatchObject({
      holdings: [],
      duplicateRows: [{ lineNumber: 2 }, { lineNumber: 3 }],
    });
  });

  it('adds a further identical row', async () => {
    const { records } = await importFile(SHEET);

    expect((await importFile(SHEET + ROW, {}, buildLedger(records))).holdings).toHaveLength(1);
  });
});

describe('arbitrary input', () => {
  const workbook = buildWorkbook([HEADER.split(','), ROW.split(',')]);
  const arbitraryRow = fc
    .tuple(fc.nat(5), arbitraryCellText)
    .map(([index, text]) => ROW.split(',').with(index, text).join('\t'));

  it.each<[string, fc.Arbitrary<string | Uint8Array>]>([
    ['bytes', fc.uint8Array({ maxLength: 300, size: 'max' })],
    [
      'cells',
      fc.array(arbitraryRow).map((rows) => [HEADER.replaceAll(',', '\t'), ...rows].join('\n')),
    ],
    [
      'damage to a workbook',
      fc
        .tuple(fc.nat(workbook.length - 1), fc.nat(255))
        .map(([index, value]) => workbook.with(index, value)),
    ],
  ])('gives valid records or a clear refusal for %s', async (_name, arbitraryContent) => {
    await fc.assert(
      fc.asyncProperty(arbitraryContent, (content) =>
        importFile(content).then(
          ({ records }) => expect(parseLedger(buildLedger(records))).toMatchObject(records),
          (error) => expect(error).toBeInstanceOf(UserFacingError),
        ),
      ),
    );
  });
});
