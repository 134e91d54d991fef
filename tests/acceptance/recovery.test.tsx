import { screen } from '@testing-library/react-native';

import { buildHolding } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';
import { testNativeViews } from '@/dev/standIns/nativeViews';

import { advanceTime, getStoredLedger, pressControls, renderApp } from '../support/renderApp';

const ledger = { holdings: [buildHolding()] };

describe('the recovery screen', () => {
  async function restartAfterStorageReset(stealth = false) {
    const services = await renderApp({ ledger: { ...ledger, settings: { stealth } } });
    await advanceTime(3000);
    screen.unmount();
    await services.storage.removeItems(await services.storage.getAllKeys());
    return renderApp({ services });
  }

  it('opens when storage has reset itself', async () => {
    await restartAfterStorageReset();

    expect(screen.getByText('Your ledger needs recovering')).toBeOnTheScreen();
  });

  it('masks the holding count of a stealth ledger', async () => {
    await restartAfterStorageReset(true);

    expect(screen.getByText(/^•••• holdings/)).toBeOnTheScreen();
  });

  it('restores the ledger from the recovery file', async () => {
    const services = await restartAfterStorageReset();

    await pressControls('Use the recovery copy');

    expect(await getStoredLedger(services)).toMatchObject(ledger);
  });
});

describe('the error screen', () => {
  const HtmlView = jest.fn();

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    HtmlView.mockImplementation(() => {
      throw new Error('meltValue 281559 is invalid');
    });
    const services = { ...createStandIns(), nativeViews: { ...testNativeViews, HtmlView } };
    await renderApp({ url: '/insurance', ledger, services });
    consoleSpy.mockRestore();
  });

  it('displays no figure', () => {
    expect(screen.queryByText(/\d/, { includeHiddenElements: true })).toBeNull();
  });

  it('renders the screen again on Retry', async () => {
    HtmlView.mockImplementation(() => null);

    await pressControls('Retry');

    expect(screen.getByRole('heading', { name: 'Insurance schedule' })).toBeOnTheScreen();
  });
});
