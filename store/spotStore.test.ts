import { buildHolding, buildLedger, TEST_NOW } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';
import { updateSettings, upsertRecords } from '@/domain/ledgerUpdates';
import { waitForDelay } from '@/utils/delay';

import { createLedgerStore } from './ledgerStore';
import { createSpotStore } from './spotStore';

/** Starts a refresh against a source that takes 1 s a call, and returns while it is in flight. */
async function startRefresh() {
  jest.useFakeTimers({ now: TEST_NOW });
  const services = createStandIns();
  const { getSpot, requests } = services.spotProvider;
  services.spotProvider.getSpot = (...args) => waitForDelay(1000).then(() => getSpot(...args));
  const lock = { isLocked: false };
  const ledgerStore = createLedgerStore(services);
  const { refreshPrices } = createSpotStore(services, ledgerStore, () => lock.isLocked).getState();
  await ledgerStore.getState().loadLedger();
  void refreshPrices();
  await jest.advanceTimersByTimeAsync(500);
  return { getState: ledgerStore.getState, refreshPrices, requests, lock };
}

describe('a refresh in flight', () => {
  it('keeps an edit', async () => {
    const { getState } = await startRefresh();

    await getState().updateLedger((ledger) =>
      upsertRecords(ledger, { holdings: [buildHolding()] }),
    );
    await jest.runAllTimersAsync();

    expect(getState().ledger).toMatchObject({
      holdings: [buildHolding()],
      snapshots: [{ totalValue: 281_559 }],
    });
  });

  it('is discarded by replaceLedger', async () => {
    const { getState } = await startRefresh();

    await getState().replaceLedger(buildLedger());
    await jest.runAllTimersAsync();

    expect(getState().ledger.quotes).toEqual([]);
  });

  it('is discarded by a change of currency', async () => {
    const { getState } = await startRefresh();

    await getState().updateLedger((ledger) => updateSettings(ledger, { currency: 'EUR' }));
    await jest.runAllTimersAsync();

    expect(getState().ledger.quotes).toEqual([]);
  });

  it('starts no further request once the app locks', async () => {
    const { requests, lock } = await startRefresh();

    lock.isLocked = true;
    await jest.runAllTimersAsync();

    expect(requests).toHaveLength(1);
  });
});

describe('refreshPrices', () => {
  it('records an exchange rate for each currency', async () => {
    const { getState } = await startRefresh();

    await jest.runAllTimersAsync();

    expect(getState().ledger.snapshots[0].fx).toEqual({
      GBP: 1,
      EUR: expect.closeTo(1.2),
      USD: expect.closeTo(1.27),
      CAD: expect.closeTo(1.834),
      AUD: expect.closeTo(1.96),
      CHF: expect.closeTo(1.105),
    });
  });

  it.each([
    [0, 1],
    [29_000, 1],
    [31_000, 2],
  ])('called again after %i ms has fetched prices %i times', async (delayMs, expectedCount) => {
    const { refreshPrices, requests } = await startRefresh();
    await jest.advanceTimersByTimeAsync(delayMs);

    void refreshPrices();
    await jest.runAllTimersAsync();

    expect(requests.filter(({ metals }) => metals.length === 4)).toHaveLength(expectedCount);
  });
});
