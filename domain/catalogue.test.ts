import { CATALOGUE, findCatalogueItem, searchCatalogue } from './catalogue';

describe('CATALOGUE', () => {
  it.each(['id', 'name'] as const)('has 330 distinct values of %s', (fieldName) => {
    expect(new Set(CATALOGUE.map((item) => item[fieldName])).size).toBe(330);
  });

  it('states fineGrams as grossGrams times fineness, to two decimals', () => {
    expect(
      CATALOGUE.filter(
        (item) => Math.abs(item.grossGrams * item.fineness - item.fineGrams) > 0.005001,
      ),
    ).toEqual([]);
  });

  it('has the published sovereign', () => {
    expect(findCatalogueItem('gb-sov')).toMatchObject({
      series: 'Sovereigns',
      name: 'Sovereign',
      metal: 'gold',
      grossGrams: 7.98,
      fineness: 0.9167,
      fineGrams: 7.32,
      specSource: 'Royal Mint',
    });
  });
});

describe('searchCatalogue', () => {
  it.each([
    ['half sov', 'Half Sovereign'],
    ['SOV half', 'Half Sovereign'],
    ['krug 1/10', 'Krugerrand 1/10 oz'],
    ['Krügerrand ½oz', 'Krugerrand 1/2 oz'],
    ['napoleon', 'French 20 Francs (Napoléon, Angel, Rooster)'],
    ['krug 1/1', 'Krugerrand 1/10 oz'],
  ])('finds %p first as %p', (query, expectedName) => {
    expect(searchCatalogue(query)[0].name).toBe(expectedName);
  });

  it('filters by metal', () => {
    expect(searchCatalogue('maple', 'palladium').map(({ name }) => name)).toEqual([
      'Palladium Maple Leaf 1 oz',
    ]);
  });
});
