import { screen } from '@testing-library/react-native';

import { createStandIns } from '@/dev/standIns';

import { fillFields, getStoredLedger, pressControls, renderApp } from '../support/renderApp';

async function enterScrap(services = createStandIns()) {
  await renderApp({ url: '/scrap', services });
  await pressControls('Add item', '18', 'Add item', '22');
  await fillFields({
    'Gross g, item 1': '18.4',
    'Gross g, item 2': '6.2',
    'Stones g, item 2': '0.4',
    'Gross g, item 3': '10',
    'Stones g, item 3': '1',
  });
  return services;
}

function createOfflineServices() {
  const services = createStandIns();
  services.spotProvider.mode = 'fail';
  return services;
}

describe('the scrap calculator', () => {
  it("displays the gap to a dealer's offer", async () => {
    await enterScrap();

    await fillFields({ "Dealer's offer": '1500' });

    expect(screen.getByText('−£265.21 (−15.0%)')).toBeOnTheScreen();
  });

  it('displays fine grams without a price', async () => {
    await enterScrap(createOfflineServices());

    expect(screen.getByText('19.50 g fine gold')).toBeOnTheScreen();
  });

  it('values the lines at a typed price', async () => {
    await enterScrap(createOfflineServices());
    await pressControls(/Type a price/);
    await fillFields({ 'Gold spot': '2815.59' });

    await pressControls('Use this price');

    expect(screen.getByText('£1,765.21')).toBeOnTheScreen();
  });

  it('keeps its lines through a change of tab', async () => {
    await enterScrap();

    await pressControls('Portfolio', 'Scrap');

    expect(screen.getByLabelText('Gross g, item 2')).toHaveDisplayValue('6.2');
  });

  it('stores nothing by itself', async () => {
    const services = await enterScrap();

    expect((await getStoredLedger(services)).holdings).toEqual([]);
  });

  it('saves one holding per line', async () => {
    const services = await enterScrap();

    await pressControls('Save as holding');

    expect((await getStoredLedger(services)).holdings.map(({ name }) => name)).toEqual([
      'Scrap, 9 ct gold',
      'Scrap, 18 ct gold',
      'Scrap, 22 ct gold',
    ]);
  });

  it('reveals its own figures in stealth mode', async () => {
    await renderApp({ url: '/scrap', ledger: { settings: { stealth: true } } });
    await pressControls('Show');

    await fillFields({ 'Gross g, item 1': '18.4' });

    expect(screen.getByText('6.90 g fine gold')).toBeOnTheScreen();
  });
});
