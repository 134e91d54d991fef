import { METALS, type Metal } from '@/constants/metals';
import type { CatalogueItem } from '@/types/catalogue';

import { CATALOGUE, tokenizeName } from '../catalogue';

const WEIGHT_TOLERANCE = 0.01;
const FINENESS_TOLERANCE = 0.002;
/** A year, or a word that does not distinguish catalogue items. */
const IGNORED_TOKEN = /^((18|19|20)\d\d|coin|bullion|full|troy)$/;
const METAL_TOKENS: readonly string[] = METALS;

function getNameTokens(name: string): string[] {
  return tokenizeName(name)
    .map((token) => token.replace(/s$/, '').replace(/^(ozt|ounce)$/, 'oz'))
    .filter((token) => !IGNORED_TOKEN.test(token));
}

const entries = CATALOGUE.map((item) => ({
  item,
  nameTokens: getNameTokens(item.name),
  allTokens: new Set(getNameTokens([item.name, item.series, item.metal, item.country].join(' '))),
}));

/** Alloy coins that are named for their fine weight, with the last word before that weight. */
const nominalWeightEntries = CATALOGUE.flatMap((item) => {
  const keyword = /(\w+) [\d/]+ oz/.exec(item.name)?.[1];
  return keyword && item.fineness < 0.99 ? { item, keyword: keyword.toLowerCase() } : [];
});

function isCloseWeight(grams: number, expectedGrams: number): boolean {
  return Math.abs(grams / expectedGrams - 1) < WEIGHT_TOLERANCE;
}

/** Returns the one item that has every word of `name`, or that has exactly that name. */
export function matchCatalogueItem(
  name: string,
  metal: Metal | undefined,
  grams?: number,
): CatalogueItem | undefined {
  const tokens = getNameTokens(name);
  const candidates = entries.filter(
    ({ item, allTokens }) =>
      allTokens.has(tokens[0]) &&
      (metal === undefined || item.metal === metal) &&
      (grams === undefined ||
        isCloseWeight(grams, item.grossGrams) ||
        isCloseWeight(grams, item.fineGrams)) &&
      tokens.every((token) => allTokens.has(token)),
  );
  const exactMatches = candidates.filter(({ nameTokens }) =>
    nameTokens.every((token) => tokens.includes(token) || token === metal),
  );
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  const isSpecific = tokens.some((token) => !METAL_TOKENS.includes(token));
  return isSpecific && matches.length === 1 ? matches[0].item : undefined;
}

/** Finds the alloy coin, such as a Krugerrand, whose fine weight a row gives as its gross weight. */
export function findNominalWeightItem(
  name: string,
  metal: Metal,
  grams: number,
  fineness: number,
): CatalogueItem | undefined {
  return nominalWeightEntries.find(
    ({ item, keyword }) =>
      item.metal === metal &&
      Math.abs(item.fineness - fineness) < FINENESS_TOLERANCE &&
      isCloseWeight(grams, item.fineGrams) &&
      getNameTokens(name).some((token) => token.length >= 4 && keyword.startsWith(token)),
  )?.item;
}
