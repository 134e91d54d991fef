import catalogueData from '@/assets/catalogue.json';
import type { Metal } from '@/constants/metals';
import { catalogueItemSchema, type CatalogueItem } from '@/types/catalogue';
import type { PieceWeight } from '@/types/holding';
import { normalizeSearchText } from '@/utils/text';

export const CATALOGUE: CatalogueItem[] = catalogueItemSchema.array().parse(catalogueData);

/** Splits `text` into words and numbers: "Krügerrand 1/10oz" gives krugerrand, 1/10 and oz. */
export function tokenizeName(text: string): string[] {
  return normalizeSearchText(text).match(/\d+(?:[./]\d+)?|\p{L}+/gu) ?? [];
}

const itemsById = new Map(CATALOGUE.map((item) => [item.id, item]));

const searchEntries = CATALOGUE.map((item) => ({
  item,
  tokens: tokenizeName([item.name, item.series, item.metal, item.form, item.country].join(' ')),
}));

function matchesPrefix(token: string, term: string): boolean {
  return token.startsWith(term) || `${token}s` === term;
}

/**
 * Returns the items that match every term of `query` by prefix, in catalogue order. If any of them
 * has every typed number in full, only those are returned, so "1 oz" does not list "1/10 oz".
 */
export function searchCatalogue(query: string, metal: Metal | null = null): CatalogueItem[] {
  const terms = tokenizeName(query);
  const numberTerms = terms.filter((term) => /^\d/.test(term));
  const matches = searchEntries
    .filter(({ item }) => metal === null || item.metal === metal)
    .filter(({ tokens }) =>
      terms.every((term) => tokens.some((token) => matchesPrefix(token, term))),
    );
  const exactMatches = matches.filter(({ tokens }) =>
    numberTerms.every((term) => tokens.includes(term)),
  );
  return (exactMatches.length > 0 ? exactMatches : matches).map(({ item }) => item);
}

export function findCatalogueItem(id: string | undefined): CatalogueItem | undefined {
  return id === undefined ? undefined : itemsById.get(id);
}

export function getCatalogueWeight(item: CatalogueItem): PieceWeight {
  return { grossWeight: item.grossGrams, weightUnit: 'g', fineness: item.fineness, stoneGrams: 0 };
}

/** True while `piece` has the metal and weights of `item`. Any difference detaches a holding. */
export function matchesCatalogueItem(
  piece: PieceWeight & { metal: Metal },
  item: CatalogueItem,
): boolean {
  return (
    piece.metal === item.metal &&
    piece.grossWeight === item.grossGrams &&
    piece.weightUnit === 'g' &&
    piece.fineness === item.fineness &&
    piece.stoneGrams === 0
  );
}
