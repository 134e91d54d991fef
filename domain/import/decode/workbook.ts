import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';

import { hasContent, type Cell, type Sheet } from '../sheet';

const MAX_UNPACKED_BYTES = 60 * BYTES_PER_MEGABYTE;

/**
 * read-excel-file inflates a large entry in a `Worker`, which Hermes lacks, so it gets a stored
 * archive.
 */
function removeCompression(bytes: Uint8Array): Uint8Array {
  let unpackedByteCount = 0;

  function shouldUnpack({ name, originalSize }: UnzipFileInfo): boolean {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpackedByteCount += originalSize;
    if (unpackedByteCount > MAX_UNPACKED_BYTES) {
      throw new UserFacingError(
        'This workbook unpacks to more than 60 MB. Save just its list of holdings as CSV.',
      );
    }
    return true;
  }

  return zipSync(unzipSync(bytes, { filter: shouldUnpack }), { level: 0 });
}

/** The library returns a date cell as that day in UTC. */
function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

export async function decodeWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(removeCompression(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ lineNumber: index + 1, cells: values.map(convertCell) }))
        .filter(hasContent),
    }));
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      "This file is damaged or isn't an .xlsx workbook. Export it again as .xlsx or CSV.",
      { cause: error },
    );
  }
}
