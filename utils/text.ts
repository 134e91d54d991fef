export const NO_BREAK_SPACE = '\u00A0';

const collator = new Intl.Collator('en-GB', { sensitivity: 'base', numeric: true });

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Lower-cases `text`, removes its accents and expands `½` to `1/2`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\u2044/g, '/')
    .toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/**
 * Returns the key under which a dealer or location groups: letter case and outer spaces are
 * ignored.
 */
export function getLabelKey(label: string): string {
  return label.trim().toLowerCase();
}

/** Joins `items` as "a, b and c". */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the `details` that are present with a middle dot. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Prevents a line break inside a size such as "1 oz". */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(/(\d) (oz|g|kg|ct)\b/g, `$1${NO_BREAK_SPACE}$2`);
}

/** Encodes only the non-ASCII characters, because `text` can be megabytes long. */
export function countUtf8Bytes(text: string): number {
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  return text.length - nonAsciiText.length + new TextEncoder().encode(nonAsciiText).length;
}
