import { mapMetals, METALS, type Metal } from '@/constants/metals';
import type { CatalogueItem } from '@/types/catalogue';

import { CATALOGUE, tokenizeName } from '../catalogue';
import { arePuritiesClose } from './cells/purity';

const WEIGHT_TOLERANCE = 0.01;
const MAX_ALLOY_FINENESS = 0.99;
const YEAR = /\b(18|19|20)\d\d\b/;
/** A word that does not distinguish catalogue items. */
const IGNORED_TOKEN = /^(coin|bullion|full|troy|bu|random|year|secondary|market|fine)$/;
const SIZE_TOKEN = /^([\d./]+|oz|g|kg)$/;
const SYNONYMS = new Map([
  ['ozt', 'oz'],
  ['ounce', 'oz'],
  ['kruegerrand', 'krugerrand'],
  ['krug', 'krugerrand'],
  ['age', 'eagle'],
]);
const METAL_TOKENS: readonly string[] = METALS;

function getNameTokens(name: string): string[] {
  return tokenizeName(name)
    .map((token) => token.replace(/s$/, ''))
    .map((token) => SYNONYMS.get(token) ?? token)
    .filter((token) => !IGNORED_TOKEN.test(token) && !YEAR.test(token));
}

const entries = CATALOGUE.map((item) => ({
  item,
  nameTokens: getNameTokens(item.name),
  allTokens: new Set(getNameTokens([item.name, item.series, item.metal, item.country].join(' '))),
}));
const alloyEntriesByMetal = mapMetals((metal) =>
  entries.filter(({ item }) => item.metal === metal && item.fineness < MAX_ALLOY_FINENESS),
);

function isCloseWeight(grams: number, expectedGrams: number): boolean {
  return Math.abs(grams / expectedGrams - 1) < WEIGHT_TOLERANCE;
}

/** A coin's name outlives its alloy: a Washington quarter of 1985 holds no silver. */
function wasIssuedInYear({ years }: CatalogueItem, year: string | undefined): boolean {
  if (years === undefined || year === undefined) return true;
  return years.split('; ').some((range) => {
    const [firstYear, lastYear = firstYear] = range.split('–');
    return year >= firstYear && (lastYear === '' || year <= lastYear);
  });
}

/** Returns the one item that has every word of `name`, or that has exactly that name. */
export function matchCatalogueItem(
  name: string,
  metal: Metal | undefined,
  grams?: number,
): CatalogueItem | undefined {
  const tokens = getNameTokens(name);
  // "Buffalo" names both a gold coin and the commonest silver round.
  if (
    tokens.every((token) => METAL_TOKENS.includes(token)) ||
    (!metal && tokens.includes('buffalo'))
  ) {
    return undefined;
  }

  const candidates = entries.filter(
    ({ item, allTokens }) =>
      allTokens.has(tokens[0]) &&
      (metal === undefined || item.metal === metal) &&
      (grams === undefined ||
        isCloseWeight(grams, item.grossGrams) ||
        isCloseWeight(grams, item.fineGrams)) &&
      tokens.every((token) => allTokens.has(token)) &&
      wasIssuedInYear(item, YEAR.exec(name)?.[0]),
  );
  const exactMatches = candidates.filter(({ nameTokens }) =>
    nameTokens.every(
      (token) =>
        tokens.includes(token) ||
        token === metal ||
        (grams !== undefined && SIZE_TOKEN.test(token)),
    ),
  );
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  return matches.length === 1 ? matches[0].item : undefined;
}

/**
 * Finds the alloy coin, such as a Krugerrand, whose fine weight a row gives as its gross weight.
 */
export function findNominalWeightItem(
  name: string,
  metal: Metal,
  grams: number,
  fineness: number,
): CatalogueItem | undefined {
  if (fineness >= MAX_ALLOY_FINENESS) return undefined;
  return alloyEntriesByMetal[metal].find(
    ({ item, nameTokens }) =>
      isCloseWeight(grams, item.fineGrams) &&
      arePuritiesClose(item, { fineness }) &&
      getNameTokens(name).some(
        (token) => token !== metal && !SIZE_TOKEN.test(token) && nameTokens.includes(token),
      ),
  )?.item;
}
