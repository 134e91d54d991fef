import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';

import type { Sheet } from '../sheet';
import { decodeDelimitedText } from './delimitedText';
import { decodeWorkbook } from './workbook';

const ZIP_SIGNATURE = 'PK\x03\x04';

const REFUSALS_BY_SIGNATURE = {
  '%PDF': 'This is a PDF. Choose a CSV or .xlsx spreadsheet.',
  '\xD0\xCF\x11\xE0':
    'This is an old .xls or a password-protected workbook. Save it as .xlsx or CSV, without a password.',
  'CUPEL\x01': 'This is a Cupel backup. Open it with Restore a backup.',
  '\x89PNG': 'This is a picture. Choose a CSV or .xlsx spreadsheet.',
  '\xFF\xD8\xFF': 'This is a picture. Choose a CSV or .xlsx spreadsheet.',
};

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new UserFacingError('This file is too large. An import can be 10 MB at most.');
  }
}

/** Identifies the file by its content and returns its sheets that have rows. */
export async function decodeFile(bytes: Uint8Array): Promise<Sheet[]> {
  assertImportSize(bytes.length);
  const fileStart = String.fromCharCode(...bytes.subarray(0, 8));
  for (const [signature, message] of Object.entries(REFUSALS_BY_SIGNATURE)) {
    if (fileStart.startsWith(signature)) throw new UserFacingError(message);
  }

  const sheets = fileStart.startsWith(ZIP_SIGNATURE)
    ? await decodeWorkbook(bytes)
    : [decodeDelimitedText(bytes)];
  const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
  if (filledSheets.length === 0) throw new UserFacingError('This file is empty.');
  return filledSheets;
}
