import { getHeaderIndex } from './formats';
import type { SheetRow } from './sheet';
import { HOLDING_HEADERS } from '../export/holdingsCsv';

const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt)\b/i;
const GROUP_WORDS =
  /\b(gold|silver|silber|platinum|palladium|copper|coins|bars|rounds|jewel(le)?ry|scrap|other|items|holdings|stack|held|sold|verkauft)\b/gi;
const MEASURE_WORDS = /\b(grand|sub|all|value|cost|weight|fine|ozt?|ounces|g|grams)\b/gi;

function hasOnlyWords(text: string, ...patterns: RegExp[]): boolean {
  const remainder = patterns.reduce((result, pattern) => result.replace(pattern, ''), text);
  return remainder !== text && !/\w/.test(remainder);
}

/**
 * Returns the rows that describe holdings, without comments, totals and repeated headers. A heading
 * such as "Silver" or "Sold" becomes the `section` of the rows under it.
 */
export function selectDataRows(rows: SheetRow[], headers: string[]): SheetRow[] {
  // A row with a Cupel id is a holding, even if its name is "Total".
  const idColumnIndex = getHeaderIndex(headers, HOLDING_HEADERS.holdingId);
  let section: string | undefined;

  return rows.flatMap((row) => {
    if (row.cells[idColumnIndex] && row.cells[idColumnIndex] !== headers[idColumnIndex]) return row;
    const texts = row.cells.filter((cell) => cell !== '').map(String);
    if (texts.length === 1 && hasOnlyWords(texts[0], GROUP_WORDS)) {
      [section] = texts;
      return [];
    }
    const isComment = texts[0].startsWith(texts.length === 1 ? '#' : '# ');
    const isTotal =
      TOTAL_WORD.test(texts[0]) && hasOnlyWords(texts[0], TOTAL_WORD, GROUP_WORDS, MEASURE_WORDS);
    const isHeader = headers.every((header, index) => header === row.cells[index]);
    return isComment || isTotal || isHeader ? [] : { ...row, section };
  });
}
