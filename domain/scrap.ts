import { groups, sum } from 'd3-array';

import type { Metal } from '@/constants/metals';
import type { Holding, PieceWeight } from '@/types/holding';
import type { MinorUnits, Timestamp } from '@/types/primitives';
import { convertUnitPrice } from '@/utils/units';

import { calculateFineGrams, calculateMeltValue } from './fineWeight';

export type ScrapPiece = PieceWeight & Pick<Holding, 'metal' | 'karat'>;

export interface ScrapValuation {
  metals: { metal: Metal; fineGrams: number }[];
  /** The sum of the rounded line values; null if a metal has no price. */
  meltValue: MinorUnits | null;
  /** `meltPerGram` is the value of one gross gram, in major units. */
  purities: { label: string; meltPerGram: number | null }[];
}

/** Returns "9 ct gold" or "925 silver". */
function describePurity({ metal, karat, fineness }: ScrapPiece): string {
  return karat === undefined
    ? `${Number((fineness * 1000).toFixed(2))} ${metal}`
    : `${karat} ct ${metal}`;
}

/** `spotPrices` are per troy ounce. */
export function valueScrap(
  pieces: ScrapPiece[],
  spotPrices: Record<Metal, number | null>,
): ScrapValuation {
  const lineValues = pieces.map((piece) => {
    const spotPrice = spotPrices[piece.metal];
    return spotPrice === null ? null : calculateMeltValue(calculateFineGrams(piece, 1), spotPrice);
  });
  return {
    metals: groups(pieces, ({ metal }) => metal).map(([metal, members]) => ({
      metal,
      fineGrams: sum(members, (piece) => calculateFineGrams(piece, 1)),
    })),
    meltValue: lineValues.includes(null) ? null : sum(lineValues),
    purities: groups(pieces, describePurity).map(([label, [{ metal, fineness }]]) => {
      const spotPrice = spotPrices[metal];
      return {
        label,
        meltPerGram: spotPrice === null ? null : convertUnitPrice(spotPrice, 'ozt', 'g') * fineness,
      };
    }),
  };
}

export function buildScrapHolding(piece: ScrapPiece, id: string, createdAt: Timestamp): Holding {
  return {
    ...piece,
    id,
    name: `Scrap, ${describePurity(piece)}`,
    form: 'scrap',
    quantity: 1,
    createdAt,
    updatedAt: createdAt,
  };
}
