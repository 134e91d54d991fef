import { METAL_OPTIONS, type Metal } from '@/constants/metals';
import type { CatalogueItem } from '@/types/catalogue';
import type { Holding, PieceWeight } from '@/types/holding';

import { getCatalogueWeight } from '../../catalogue';
import type { Purity } from '../../forms/weightForm';
import { findNominalWeightItem, matchCatalogueItem } from '../catalogueMatch';
import { findMetal, findMetalInName, isImitation } from '../cells/metal';
import { KARAT_MARK, parsePurityCell } from '../cells/purity';
import { SkippedRowError } from '../sheet';
import { readPieceWeight, type Weight } from './measures';
import { getColumn, readCell, rejectCell, type Row } from './rowReader';

/** A stated fine weight within this fraction of gross times purity is that product, rounded. */
const FINE_WEIGHT_TOLERANCE = 0.005;

export type Piece = PieceWeight & Pick<Holding, 'metal' | 'karat' | 'catalogueId'>;

function buildCataloguePiece(item: CatalogueItem): Piece {
  return { ...getCatalogueWeight(item), metal: item.metal, catalogueId: item.id };
}

/** Returns the metal from its own cell, or else from the purity, the fine weight header or the name. */
function findRowMetal(row: Row, name: string): Metal | undefined {
  const metalCell = readCell(row, 'metal');
  if (metalCell !== undefined)
    return (
      findMetal(String(metalCell)) ??
      rejectCell(row, 'metal', "isn't solid gold, silver, platinum or palladium")
    );
  const purityText = String(readCell(row, 'purity') ?? '');
  if (KARAT_MARK.test(purityText) || readCell(row, 'karat') !== undefined) return 'gold';
  const weightHeader = getColumn(row, 'fineWeight')
    .header.replace(/agw/i, 'gold')
    .replace(/asw/i, 'silver');
  return findMetal(purityText) ?? findMetalInName(name) ?? findMetal(weightHeader);
}

function askMetal(row: Row, name: string): Metal {
  const answer = row.context.getAnswer<Metal | 'skip'>(
    'metal',
    getColumn(row, 'metal').header,
    () => ({
      prompt: `Some rows name no metal${name && `, such as “${name}”`}. What are they?`,
      options: [
        ...METAL_OPTIONS,
        { value: 'skip', label: 'They differ', description: 'Skip those rows' },
      ],
    }),
  );
  if (answer === 'skip') throw new SkippedRowError('It names no metal.');
  return answer;
}

/** The metal cell can hold the purity, as in "Silver (.500)" or "9ct gold". */
function readPurity(row: Row, metal: Metal): Purity | undefined {
  for (const field of ['karat', 'purity'] as const) {
    const cell = readCell(row, field);
    if (cell !== undefined)
      return parsePurityCell(cell, metal) ?? rejectCell(row, field, `isn't a purity of ${metal}`);
  }
  // Any text after the first bracket lists the rest of the alloy.
  const [composition] = String(readCell(row, 'metal') ?? '').split(')');
  return parsePurityCell(composition, metal);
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
    if (purity && Math.abs(fineness / purity.fineness - 1) < FINE_WEIGHT_TOLERANCE)
      return { ...weights, ...purity };
    if (fineness > 1 + FINE_WEIGHT_TOLERANCE)
      throw new SkippedRowError('Its fine weight is more than its gross weight.');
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

export function readPiece(row: Row, name: string, quantity: number): Piece {
  // In Cupel's own export the name is free text, which can mention plating without being plated.
  const descriptions = [
    readCell(row, 'holdingId') ? '' : name,
    readCell(row, 'metal'),
    readCell(row, 'purity'),
    readCell(row, 'karat'),
  ];
  if (descriptions.some((text) => text && isImitation(String(text))))
    throw new SkippedRowError('It is plated, filled or a base alloy, not solid precious metal.');

  const statedMetal = findRowMetal(row, name);
  const gross = readPieceWeight(row, 'grossWeight', quantity);
  const fine = readPieceWeight(row, 'fineWeight', quantity);
  const weight = fine ?? gross;
  const metal =
    statedMetal ??
    matchCatalogueItem(name, undefined, weight?.grams)?.metal ??
    (weight && askMetal(row, name));
  const purity = metal && readPurity(row, metal);
  if (!weight || !metal) return readPieceByName(name, metal, purity);

  const stoneGrams = readPieceWeight(row, 'stones', quantity)?.grams ?? 0;
  if (fine) return { ...buildFromFineWeight(fine, gross, purity, stoneGrams), metal };

  const item = purity
    ? findNominalWeightItem(name, metal, weight.grams, purity.fineness)
    : matchCatalogueItem(name, metal, weight.grams);
  if (item && (!purity || shouldUseCatalogueWeight(row, item))) return buildCataloguePiece(item);
  return {
    metal,
    grossWeight: weight.value,
    weightUnit: weight.unit,
    stoneGrams,
    ...(purity ?? askMissingPurity(row)),
  };
}

function readPieceByName(
  name: string,
  metal: Metal | undefined,
  purity: Purity | undefined,
): Piece {
  const item = matchCatalogueItem(name, metal);
  if (!item || (purity && Math.abs(purity.fineness / item.fineness - 1) > FINE_WEIGHT_TOLERANCE)) {
    throw new SkippedRowError("It has no weight, and doesn't match exactly one catalogue piece.");
  }
  return buildCataloguePiece(item);
}
