import { CUPEL_FORMAT } from './cupel';
import type { KnownFormat } from './knownFormat';
import { NUMISTA_FORMAT } from './numista';
import { STAKTRAKR_FORMAT } from './stakTrakr';
import { TROYSTACK_FORMAT } from './troyStack';

export type { KnownFormat };

const KNOWN_FORMATS = [CUPEL_FORMAT, STAKTRAKR_FORMAT, NUMISTA_FORMAT, TROYSTACK_FORMAT];

function getHeaderKey(header: string): string {
  return header.toLowerCase().replace(/\((?!ozt)[a-z]{3}\)|[\s_]/g, '');
}

/**
 * Returns the index of the first `header`, ignoring case, spaces and a currency such as "(USD)".
 */
export function getHeaderIndex(headers: string[], header: string): number {
  return headers.map(getHeaderKey).indexOf(getHeaderKey(header));
}

export function findKnownFormat(headers: string[]): KnownFormat | undefined {
  return KNOWN_FORMATS.find(({ signature }) =>
    signature.every((header) => getHeaderIndex(headers, header) !== -1),
  );
}
