import type { Metal } from '@/constants/metals';
import { BRITISH_REGION } from '@/dev/regions';

import { parseScrapLine } from './forms/scrapForm';
import { valueScrap } from './scrap';

const SPOT_PRICES = { gold: 2815.59, silver: 33.26, platinum: null, palladium: null };

function parseLine(metal: Metal, purity: string, grossWeight: string, stoneGrams = '') {
  return parseScrapLine({ metal, purity, grossWeight, stoneGrams }, BRITISH_REGION);
}

describe('valueScrap', () => {
  it('sums the rounded lines of mixed gold', () => {
    const pieces = [
      parseLine('gold', '9', '18.4'),
      parseLine('gold', '18', '6.2', '0.4'),
      parseLine('gold', '22', '10', '1'),
    ].map(({ piece }) => piece!);

    expect(valueScrap(pieces, SPOT_PRICES)).toMatchObject({
      metals: [{ fineGrams: expect.closeTo(19.5) }],
      meltValue: 176_521,
    });
  });

  it('values hallmarked silver', () => {
    expect(valueScrap([parseLine('silver', '925', '1250').piece!], SPOT_PRICES)).toMatchObject({
      metals: [{ fineGrams: 1156.25 }],
      meltValue: 123_642,
    });
  });

  it('states melt per gross gram of each purity', () => {
    expect(valueScrap([parseLine('gold', '375', '5').piece!], SPOT_PRICES).purities).toEqual([
      { label: '375 gold', meltPerGram: expect.closeTo(33.946) },
    ]);
  });

  it('has no melt value when a metal has no price', () => {
    expect(
      valueScrap(
        [parseLine('gold', '9', '5').piece!, parseLine('platinum', '950', '5').piece!],
        SPOT_PRICES,
      ).meltValue,
    ).toBeNull();
  });
});

describe('parseScrapLine', () => {
  it.each([
    ['purity', parseLine('gold', '25', '5')],
    ['purity', parseLine('silver', '18', '5')],
    ['grossWeight', parseLine('gold', '9', '-5')],
    ['stoneGrams', parseLine('gold', '9', '5', '6')],
  ])('reports an invalid %s', (fieldName, result) => {
    expect(result).toMatchObject({ piece: null, error: { fieldName } });
  });
});
