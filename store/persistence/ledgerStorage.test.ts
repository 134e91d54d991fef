import { buildHolding, buildLedger, buildPurchase, TEST_NOW } from '@/dev/builders';
import { generateLedger } from '@/dev/ledgers/generateLedger';
import { createMemoryStorage } from '@/dev/standIns/storage';
import type { KeyValueStorage } from '@/services/storage';

import { MAX_CHUNK_LENGTH, splitIntoChunks } from './chunks';
import { readStoredLedger, writeStoredLedger } from './ledgerStorage';
import { MANIFEST_KEY } from './manifest';

function buildLongHoldings(holdingCount: number, character = 'x') {
  return Array.from({ length: holdingCount }, (_, index) =>
    buildHolding({ id: `holding-${index}`, notes: character.repeat(2000) }),
  );
}

/** Fails every call after the first `callCount`, as if the process had been killed. */
function interruptStorage(storage: KeyValueStorage, callCount: number): KeyValueStorage {
  let remainingCount = callCount;
  return new Proxy(storage, {
    get: (target, name: keyof KeyValueStorage) =>
      remainingCount-- > 0 ? target[name] : () => Promise.reject(new Error('interrupted')),
  });
}

const oldLedger = buildLedger({ holdings: [buildHolding()] });
const newLedger = { ...oldLedger, holdings: buildLongHoldings(300), purchases: [buildPurchase()] };

describe('writeStoredLedger', () => {
  // The calls are three chunks, the manifest, the key listing and the cleanup.
  it.each([
    [0, 'old'],
    [1, 'old'],
    [2, 'old'],
    [3, 'old'],
    [4, 'new'],
    [5, 'new'],
    [6, 'new'],
  ])('interrupted after %i calls leaves the %s ledger', async (callCount, expected) => {
    const storage = createMemoryStorage();
    const previous = await writeStoredLedger(storage, oldLedger, null);

    await Promise.allSettled([
      writeStoredLedger(interruptStorage(storage, callCount), newLedger, previous),
    ]);

    expect((await readStoredLedger(storage))?.ledger).toEqual(
      expected === 'old' ? oldLedger : newLedger,
    );
  });

  it('leaves only the chunks that the manifest references', async () => {
    const storage = createMemoryStorage();

    await writeStoredLedger(storage, newLedger, await writeStoredLedger(storage, oldLedger, null));

    expect([...(await storage.getAllKeys())].sort()).toEqual([
      'ledger/disposals/1/0',
      'ledger/holdings/2/0',
      'ledger/holdings/2/1',
      'ledger/manifest',
      'ledger/purchases/2/0',
      'ledger/quotes/1/0',
      'ledger/settings/1/0',
      'ledger/snapshots/1/0',
    ]);
  });

  it.each([
    ['10,000 holdings', () => generateLedger({ holdingCount: 10_000, seed: 1, now: TEST_NOW })],
    ['18 MB of three-byte text', () => buildLedger({ holdings: buildLongHoldings(3000, '金') })],
  ])("stores %s within Android's limits", async (_name, createLedger) => {
    const storage = createMemoryStorage();
    const ledger = createLedger();

    await writeStoredLedger(storage, ledger, null);

    expect((await readStoredLedger(storage))?.ledger).toEqual(ledger);
  });

  it('refuses a ledger over 20 MB', async () => {
    await expect(
      writeStoredLedger(
        createMemoryStorage(),
        buildLedger({ holdings: buildLongHoldings(3500, '金') }),
        null,
      ),
    ).rejects.toThrow('limit of 20 MB');
  });

  it('keeps the manifest under the 1,024 characters that iOS stores inline', async () => {
    const storage = createMemoryStorage();

    await writeStoredLedger(storage, newLedger, null);

    expect((await storage.getItem(MANIFEST_KEY))?.length).toBeLessThan(1024);
  });
});

describe('splitIntoChunks', () => {
  it('keeps a surrogate pair in one chunk', () => {
    expect(splitIntoChunks(`${'x'.repeat(MAX_CHUNK_LENGTH - 1)}🪙`)[1]).toBe('🪙');
  });
});
