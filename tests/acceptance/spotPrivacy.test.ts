import { buildHolding, buildLedger, type LedgerOverrides } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';
import { createStores } from '@/store';
import { waitForDelay } from '@/utils/delay';

import { startSpotServer } from '../support/spotServer';

const platinumLedger = { holdings: [buildHolding({ metal: 'platinum', location: 'Attic' })] };

/** Returns the requests of the day's first refresh, including those for exchange rates. */
async function captureRefresh(ledger: LedgerOverrides) {
  const { provider, requests } = await startSpotServer(undefined, { requestIntervalMs: 150 });
  const stores = createStores({ ...createStandIns(), spotProvider: provider });
  await Promise.all([stores.lock.getState().loadLock(), stores.ledger.getState().loadLedger()]);
  await stores.ledger.getState().replaceLedger(buildLedger(ledger));
  await stores.spot.getState().refreshPrices();
  while (!stores.ledger.getState().ledger.snapshots[0].fx.CHF) await waitForDelay(10);
  await stores.ledger.getState().flushRecoveryCopy();
  return requests.sort((first, second) => first.url!.localeCompare(second.url!));
}

describe('acceptance check 11: privacy of spot requests', () => {
  it('requests paths made only of codes', async () => {
    const requests = await captureRefresh(platinumLedger);

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /price/XAG/GBP',
      'GET /price/XAU/AUD',
      'GET /price/XAU/CAD',
      'GET /price/XAU/CHF',
      'GET /price/XAU/EUR',
      'GET /price/XAU/GBP',
      'GET /price/XAU/USD',
      'GET /price/XPD/GBP',
      'GET /price/XPT/GBP',
    ]);
  });

  it('sends only constant headers', async () => {
    const requests = await captureRefresh(platinumLedger);

    expect(requests.map(({ headers }) => headers)).toEqual(
      Array(9).fill({
        accept: 'application/json',
        'accept-language': 'en',
        'cache-control': 'no-cache, no-store',
        'user-agent': 'Cupel',
        // Node's fetch adds these three.
        'accept-encoding': 'gzip, deflate',
        connection: 'keep-alive',
        'sec-fetch-mode': 'cors',
      }),
    );
  });

  it('sends the same requests for two different ledgers', async () => {
    expect(await captureRefresh(platinumLedger)).toEqual(await captureRefresh({}));
  });
});
