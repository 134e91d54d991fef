import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { buildHolding, buildSnapshot, TEST_NOW, type LedgerOverrides } from '@/dev/builders';
import type { FakeSpotMode } from '@/dev/fakeSpot';
import { createStandIns } from '@/dev/standIns';

import {
  advanceTime,
  emitAppState,
  fillFields,
  pressControls,
  renderApp,
} from '../support/renderApp';

function renderWithSpot(
  mode: FakeSpotMode,
  ledger: LedgerOverrides = { holdings: [buildHolding()] },
) {
  const services = createStandIns();
  services.spotProvider.mode = mode;
  return renderApp({ services, ledger });
}

describe('acceptance check 4: missing price', () => {
  beforeEach(async () => {
    await renderWithSpot('missing-metal', { holdings: [buildHolding({ metal: 'platinum' })] });
    await pressControls('Refresh prices');
  });

  it('displays "No price" as the subtotal', () => {
    expect(screen.getByRole('button', { name: /1\.000 ozt fine/ })).toHaveTextContent(/No price/);
  });

  it('marks the total "Incomplete"', () => {
    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  it('displays no zero amount', () => {
    expect(screen.queryByText(/£0/)).toBeNull();
  });
});

describe('acceptance check 5: stale price', () => {
  beforeEach(async () => {
    const { spotProvider } = await renderWithSpot('ok');
    await emitAppState('background');
    spotProvider.mode = 'fail';
    jest.setSystemTime(addHours(new Date(), 2));
    await emitAppState('active');
  });

  it('displays a badge with the age on each spot card', () => {
    expect(screen.getAllByText('Stale · 2 h')).toHaveLength(4);
  });

  it('reports the failed refresh', () => {
    expect(screen.getByText("Couldn't update prices")).toBeOnTheScreen();
  });

  it('values holdings at the cached price', () => {
    expect(screen.getByRole('button', { name: /1\.000 ozt fine/ })).toHaveTextContent(/£2,815\.59/);
  });

  it('marks the total as built on a stale price', () => {
    expect(screen.getByText('Uses a stale price, 2 h old')).toBeOnTheScreen();
  });
});

describe('Portfolio', () => {
  it('ages a price without a refresh', async () => {
    await renderWithSpot('ok');

    jest.setSystemTime(addHours(TEST_NOW, 3));
    await advanceTime(30_000);

    expect(screen.getAllByText('Stale · 3 h')).toHaveLength(4);
  });

  it('reports a slow source after 10 s', async () => {
    await renderWithSpot('slow');

    await advanceTime(10_000);

    expect(screen.getByText("Couldn't update prices")).toBeOnTheScreen();
  });

  it('displays "No earlier record" on the first day', async () => {
    await renderWithSpot('ok');

    expect(screen.getByText('No earlier record')).toBeOnTheScreen();
  });

  it('displays the change since the last recorded day', async () => {
    await renderWithSpot('ok', { holdings: [buildHolding()], snapshots: [buildSnapshot()] });

    expect(screen.getByText('+£815.59 (+40.8%) since 7 Jan')).toBeOnTheScreen();
  });

  it('displays the gold:silver ratio', async () => {
    await renderWithSpot('ok');

    expect(screen.getByText('Gold:silver 84.7')).toBeOnTheScreen();
  });

  it.each([
    [/^Currency/, /^USD/, /US\$3,577\.63/],
    [/^Totals in/, /^Grams/, /31\.10 g fine/],
  ])('follows the setting %p changed to %p', async (settingName, optionName, expectedText) => {
    await renderWithSpot('ok');

    await pressControls('Settings', settingName, optionName, 'Back');

    expect(screen.getByRole('button', { name: / fine/ })).toHaveTextContent(expectedText);
  });

  it('marks a total built on a typed price', async () => {
    await renderWithSpot('fail');
    await pressControls(/ozt fine/, 'Enter a price');
    await fillFields({ 'Gold spot': '3000' });

    await pressControls('Use this price', 'Back');

    expect(screen.getByText('Uses your own gold price')).toBeOnTheScreen();
  });
});
