import { screen } from '@testing-library/react-native';

import { buildDisposal, buildHolding, buildPurchase } from '@/dev/builders';

import { fillFields, pressControls, renderApp } from '../support/renderApp';

const ledger = {
  holdings: [buildHolding({ quantity: 3 })],
  purchases: [buildPurchase({ price: 153_000 })],
};

describe('acceptance check 7: disposal', () => {
  beforeEach(async () => {
    await renderApp({ url: '/holdings/holding-1', ledger });
    await pressControls('Dispose');
    await fillFields({ 'Proceeds, in total': '600' });
  });

  it('displays the gain before saving', () => {
    expect(screen.getByText('+£90.00')).toBeOnTheScreen();
  });

  it('leaves 2 pieces held', async () => {
    await pressControls('Save');

    expect(screen.getByText('2 held')).toBeOnTheScreen();
  });

  it('logs a gain of 90 under the year', async () => {
    await pressControls('Save', 'Back', 'Reports', /^Disposal log/);

    expect(screen.root).toHaveTextContent(/Realised gain in 2027\+£90\.00/);
  });
});

describe('a stored disposal', () => {
  beforeEach(async () => {
    await renderApp({
      url: '/holdings/holding-1',
      ledger: { ...ledger, disposals: [buildDisposal()] },
    });
    await pressControls(/Sold ·/);
  });

  it('returns its pieces when undone', async () => {
    await pressControls('Undo this disposal', 'Undo');

    expect(screen.getByText('3 held')).toBeOnTheScreen();
  });

  it('takes a corrected quantity', async () => {
    await fillFields({ Quantity: '2' });
    await pressControls('Save');

    expect(screen.getByText('1 held')).toBeOnTheScreen();
  });

  it('refuses more pieces than are held', async () => {
    await fillFields({ Quantity: '4' });
    await pressControls('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You only hold 3 of these.');
  });
});
