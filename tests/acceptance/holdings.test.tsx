import { screen } from '@testing-library/react-native';

import { buildDisposal, buildHolding, buildPurchase } from '@/dev/builders';

import { fillFields, getStoredLedger, pressControls, renderApp } from '../support/renderApp';

const ledger = {
  holdings: [
    buildHolding({ name: 'Piece A', location: 'Safe' }),
    buildHolding({ id: 'holding-2', name: 'Piece B', metal: 'silver', form: 'bar' }),
    buildHolding({ id: 'holding-3', name: 'Piece C' }),
  ],
  purchases: [buildPurchase({ holdingId: 'holding-2', dealer: 'Harbour Metals' })],
  disposals: [buildDisposal({ holdingId: 'holding-3' })],
};

function getListedNames() {
  return screen.queryAllByText(/^Piece [A-C]$/).map(({ children }) => children[0]);
}

describe('Holdings', () => {
  it.each([
    [[], ['Piece A', 'Piece B']],
    [['Silver'], ['Piece B']],
    [['Filters', 'Bar', 'Done'], ['Piece B']],
    [['Filters', 'Safe', 'Done'], ['Piece A']],
    [['Filters', 'Disposed', 'Done'], ['Piece C']],

    [['Reports', 'Location', /^Safe/], ['Piece A']],
    [['Reports', /^Premiums/, /premium unknown/], ['Piece B']],
  ])('after pressing %p lists %p', async (controlNames, expectedNames) => {
    await renderApp({ url: '/holdings', ledger });

    await pressControls(...controlNames);

    expect(getListedNames()).toEqual(expectedNames);
  });

  it('totals the rows that match a search by dealer', async () => {
    await renderApp({ url: '/holdings', ledger });

    await fillFields({ 'Search holdings': 'harbour' });

    expect(screen.getByText('1 holding · £33.26')).toBeOnTheScreen();
  });
});

describe('the holding detail', () => {
  it('deletes the holding after confirmation', async () => {
    const services = await renderApp({ url: '/holdings/holding-1', ledger });

    await pressControls('Delete holding', 'Delete');

    expect((await getStoredLedger(services)).holdings.map(({ name }) => name)).toEqual([
      'Piece B',
      'Piece C',
    ]);
  });

  it('warns that deletion removes disposals from the log', async () => {
    await renderApp({ url: '/holdings/holding-3', ledger });

    await pressControls('Delete holding');

    expect(screen.getByText(/disposals leave the log too/)).toBeOnTheScreen();
  });

  it('opens a filled form from Add another', async () => {
    await renderApp({ url: '/holdings/holding-1', ledger });

    await pressControls('Add another');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piece A');
  });

  it('explains a holding that no longer exists', async () => {
    await renderApp({ url: '/holdings/deleted' });

    expect(screen.getByText("This holding isn't here")).toBeOnTheScreen();
  });
});
