import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { buildLedger, TEST_NOW, type LedgerOverrides } from '@/dev/builders';
import { createStandIns, type StandIns } from '@/dev/standIns';
import { testNativeViews } from '@/dev/standIns/nativeViews';
import { ServicesContext } from '@/hooks/useServices';
import { readStoredLedger, writeStoredLedger } from '@/store/persistence/ledgerStorage';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

interface RenderAppOptions {
  url?: string;
  ledger?: LedgerOverrides;
  services?: StandIns;
  now?: Date;
}

/**
 * Starts the real routes with stand-ins. Passing the `services` of an earlier render restarts the
 * app.
 */
export async function renderApp({
  url = '/',
  ledger,
  services = createStandIns(),
  now = TEST_NOW,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  if (ledger) await writeStoredLedger(services.storage, buildLedger(ledger), null);

  const appServices = { nativeViews: testNativeViews, ...services };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await advanceTime();
  return services;
}

export async function emitAppState(...statuses: AppStateStatus[]) {
  for (const status of statuses) {
    act(() => appStateListeners.forEach((listener) => listener(status)));
    await advanceTime();
  }
}

/** Presses, in turn, the topmost control with each accessible name. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/button|tab$|radio$|switch/, { name }).at(-1)!);
    await advanceTime();
  }
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

export async function pickDate(fieldName: RegExp, date: string) {
  await pressControls(fieldName);
  await fillFields({ 'Date picker': date });
}

export async function getStoredLedger(services: StandIns) {
  return (await readStoredLedger(services.storage))!.ledger;
}

export function getSharedText(services: StandIns) {
  return Buffer.from(services.files.sharedFiles.at(-1)!.bytes).toString();
}
