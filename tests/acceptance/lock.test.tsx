import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHolding } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';
import type { AuthMode } from '@/dev/standIns/authenticator';

import {
  advanceTime,
  emitAppState,
  fillFields,
  pressControls,
  renderApp,
} from '../support/renderApp';

function renderWithAuth(mode: AuthMode, url = '/') {
  const services = createStandIns();
  services.authenticator.mode = mode;
  return renderApp({ services, url, ledger: { holdings: [buildHolding()] } });
}

async function renderRelocked(url: string, prepareScreen = async () => {}) {
  const services = await renderWithAuth('ok', url);
  await prepareScreen();
  services.authenticator.mode = 'fail';
  await emitAppState('background', 'active');
  return services;
}

describe('acceptance check 1: fresh install, lock on by default', () => {
  it('prompts once at launch', async () => {
    const { authenticator } = await renderApp();

    expect(authenticator.promptCount).toBe(1);
  });

  it('opens the empty Portfolio after authentication', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Add your first piece' })).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  it('stays after a failed prompt', async () => {
    await renderWithAuth('fail');

    expect(screen.getByRole('button', { name: 'Unlock with Face ID' })).toBeOnTheScreen();
  });

  it('fetches nothing', async () => {
    const { spotProvider } = await renderWithAuth('fail');

    expect(spotProvider.requests).toEqual([]);
  });

  it('mounts no screen for a deep link at launch', async () => {
    await renderWithAuth('fail', '/holdings/holding-1');

    expect(screen.queryByText(/Gold coin/, { includeHiddenElements: true })).toBeNull();
  });

  it('conceals a screen that a link opens after a re-lock', async () => {
    await renderRelocked('/');

    act(() => router.navigate('/holdings/holding-1'));
    await advanceTime();

    expect(screen.queryByText(/Gold coin/)).toBeNull();
  });

  it('explains that biometrics are unavailable', async () => {
    await renderWithAuth('passcode-only');

    expect(screen.getByText('Biometric lock unavailable')).toBeOnTheScreen();
  });

  it.each([
    ['passcode-only', 'Unlock with passcode'],
    ['none', 'Continue without a lock'],
  ] as const)('opens in mode %s through "%s"', async (mode, buttonName) => {
    await renderWithAuth(mode);

    await pressControls(buttonName);

    expect(screen.getByRole('heading', { name: 'Portfolio' })).toBeOnTheScreen();
  });

  it('closes an open dialog', async () => {
    await renderRelocked('/holdings/holding-1', () => pressControls('Delete holding'));

    expect(screen.queryByText('Delete Gold coin?', { includeHiddenElements: true })).toBeNull();
  });

  it('preserves a half-filled form', async () => {
    const { authenticator } = await renderRelocked('/holdings/new', () =>
      fillFields({ Name: 'Signet ring' }),
    );
    authenticator.mode = 'ok';

    await pressControls('Unlock with Face ID');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Signet ring');
  });
});

describe('the lock setting', () => {
  it('stays on when authentication fails', async () => {
    const { authenticator } = await renderWithAuth('ok', '/settings');
    authenticator.mode = 'fail';

    await pressControls('Face ID lock');

    expect(screen.getByRole('switch', { name: 'Face ID lock' })).toBeChecked();
  });

  it('skips the prompt after a restart once it is off', async () => {
    const services = await renderWithAuth('ok', '/settings');
    await pressControls('Face ID lock');
    screen.unmount();
    services.authenticator.promptCount = 0;

    await renderApp({ services });

    expect(services.authenticator.promptCount).toBe(0);
  });
});
