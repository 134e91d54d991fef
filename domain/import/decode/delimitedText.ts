import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { greatest, max } from 'd3-array';
import Papa from 'papaparse';

import { UserFacingError } from '@/utils/errors';

import { hasContent, type Sheet, type SheetRow } from '../sheet';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from '../table';

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODINGS = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];
const SAMPLE_BLOCK_BYTES = 4096;

/**
 * chardet takes 10 s per megabyte without a JIT, so it reads only the blocks at the first non-ASCII
 * byte.
 */
function decodeText(bytes: Uint8Array): string {
  const byteIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const startIndex = byteIndex - (byteIndex % SAMPLE_BLOCK_BYTES);
  const encoding = analyse(bytes.subarray(startIndex, startIndex + 2 * SAMPLE_BLOCK_BYTES)).find(
    ({ name }) => ENCODINGS.includes(name),
  );
  const text = encoding && new TextDecoder(encoding.name).decode(bytes);
  if (text === undefined || text.includes('\0')) {
    throw new UserFacingError(
      "This file isn't text that Cupel can read. Save it as .xlsx or as CSV UTF-8.",
    );
  }
  return text;
}

/**
 * The delimiter is the one that yields the best header, which title rows and decimal commas cannot
 * mislead.
 */
function findDelimiter(text: string): string | undefined {
  return greatest(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return max(data, scoreHeaderRow) ?? 0;
  });
}

export function decodeDelimitedText(bytes: Uint8Array): Sheet {
  const text = decodeText(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  const rows: SheetRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text.slice(0, 16 * SAMPLE_BLOCK_BYTES)),
    newline: '\n',
    step({ data, errors }) {
      // A quoting error merges the rows that follow it, so nothing after it can be trusted.
      if (errors.length > 0) {
        throw new UserFacingError(`Line ${lineNumber} has an unmatched quotation mark.`);
      }
      rows.push({ lineNumber, cells: data.map((cell) => cell.trim()) });
      lineNumber += data.join('').split('\n').length;
    },
  });
  return { name: '', rows: rows.filter(hasContent) };
}
