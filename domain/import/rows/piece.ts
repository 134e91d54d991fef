import type { Metal } from '@/constants/metals';
import type { CatalogueItem } from '@/types/catalogue';
import type { Holding, PieceWeight } from '@/types/holding';

import { getCatalogueWeight } from '../../catalogue';
import type { Purity } from '../../forms/weightForm';
import { findNominalWeightItem, matchCatalogueItem } from '../catalogueMatch';
import { askMetal, assertSolidMetal, findRowMetal, readPurity } from './material';
import { arePuritiesClose } from '../cells/purity';
import { SkippedRowError } from '../sheet';
import { readPieceWeight, readStoneGrams, type Weight } from './measures';
import { getColumn, readText, type Row } from './rowReader';

/** A stated fine weight within this fraction of gross times purity is that product, rounded. */
const FINE_WEIGHT_TOLERANCE = 0.005;
/** A lower ratio of fine to gross weight means that one of the two columns is something else. */
const MIN_DERIVED_FINENESS = 0.1;

export type Piece = PieceWeight & Pick<Holding, 'metal' | 'karat' | 'catalogueId'>;

function buildCataloguePiece(item: CatalogueItem): Piece {
  return { ...getCatalogueWeight(item), metal: item.metal, catalogueId: item.id };
}

/** Returns weights whose product is `fine`, so that purity is never applied to it again. */
function buildFromFineWeight(
  fine: Weight,
  gross: Weight | undefined,
  purity: Purity | undefined,
  stoneGrams: number,
): PieceWeight & Purity {
  if (gross) {
    const weights = { grossWeight: gross.value, weightUnit: gross.unit, stoneGrams };
    const fineness = fine.grams / (gross.grams - stoneGrams);
    if (purity && Math.abs(fineness / purity.fineness - 1) < FINE_WEIGHT_TOLERANCE) {
      return { ...weights, ...purity };
    }
    if (fineness < MIN_DERIVED_FINENESS || fineness > 1 + FINE_WEIGHT_TOLERANCE) {
      throw new SkippedRowError("Its fine weight doesn't fit its gross weight.");
    }
    if (!purity) return { ...weights, fineness: Math.min(fineness, 1) };
  }
  const fineness = purity?.fineness ?? 1;
  return {
    ...purity,
    fineness,
    grossWeight: fine.value / fineness,
    weightUnit: fine.unit,
    stoneGrams: 0,
  };
}

function shouldUseCatalogueWeight(row: Row, item: CatalogueItem): boolean {
  const answer = row.context.getAnswer(
    'catalogueWeight',
    getColumn(row, 'grossWeight').header,
    () => ({
      prompt: `The weight given for ${item.name} is its fine weight. The whole coin weighs ${item.grossGrams} g. Which figures should coins like it use?`,
      options: [
        {
          value: 'catalogue',
          label: "The catalogue's",
          description: 'Counts all of the fine metal',
        },
        {
          value: 'sheet',
          label: "The sheet's",
          description: `Values it ${((1 - item.fineness) * 100).toFixed(1)}% lower`,
        },
      ],
    }),
  );
  return answer === 'catalogue';
}

/** A weight without a purity is usable only if the user says that it is a fine weight. */
function askMissingPurity(row: Row): Purity {
  const { header } = getColumn(row, 'grossWeight');
  const answer = row.context.getAnswer('fineWeight', header, () => ({
    prompt: `Where a row has no purity, is ${header} the fine weight?`,
    options: [
      { value: 'fine', label: 'Yes, it is the pure metal' },
      { value: 'gross', label: 'No, it is the whole piece', description: 'Skip those rows' },
    ],
  }));
  if (answer === 'gross') throw new SkippedRowError('It has no purity.');
  return { fineness: 1 };
}

function readPieceByName(
  name: string,
  metal: Metal | undefined,
  purity: Purity | undefined,
): Piece {
  const item = matchCatalogueItem(name, metal);
  if (!item || (purity && !arePuritiesClose(purity, item))) {
    throw new SkippedRowError("It has no weight, and doesn't match exactly one catalogue piece.");
  }
  return buildCataloguePiece(item);
}

/** Returns the metal and weights of one piece, from the row or else from the catalogue. */
export function readPiece(row: Row, name: string, quantity: number): Piece {
  assertSolidMetal(row, name);
  const yearText = readText(row, 'year') ?? '';
  const datedName = /^\d{4}$/.test(yearText) ? `${name} ${yearText}` : name;
  const statedMetal = findRowMetal(row, name);
  const gross = readPieceWeight(row, 'grossWeight', quantity);
  const fine =
    readPieceWeight(row, 'fineWeight', quantity) ??
    readPieceWeight(row, 'fineSilverWeight', quantity);
  const weight = fine ?? gross;
  const metal =
    statedMetal ??
    matchCatalogueItem(datedName, undefined, weight?.grams)?.metal ??
    (weight && askMetal(row, name));
  const purity = metal && readPurity(row, name, metal);
  if (!weight || !metal) return readPieceByName(datedName, metal, purity);

  const stoneGrams = readStoneGrams(row, quantity);
  if (fine) return { ...buildFromFineWeight(fine, gross, purity, stoneGrams), metal };

  const item = purity
    ? findNominalWeightItem(name, metal, weight.grams, purity.fineness)
    : matchCatalogueItem(datedName, metal, weight.grams);
  if (item && (!purity || shouldUseCatalogueWeight(row, item))) return buildCataloguePiece(item);
  return {
    metal,
    grossWeight: weight.value,
    weightUnit: weight.unit,
    stoneGrams,
    ...(purity ?? askMissingPurity(row)),
  };
}
