import { buildDisposal, buildHolding, buildLedger } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';
import { upsertRecords } from '@/domain/ledgerUpdates';
import type { Ledger } from '@/types/ledger';

import { createLedgerStore } from './ledgerStore';
import { writeStoredLedger } from './persistence/ledgerStorage';

jest.useFakeTimers();

async function loadStore(damagedValuesByKey: Record<string, string> = {}) {
  const services = createStandIns();
  await writeStoredLedger(services.storage, buildLedger({ holdings: [buildHolding()] }), null);
  for (const [key, value] of Object.entries(damagedValuesByKey)) {
    await services.storage.setItem(key, value);
  }
  const { getState } = createLedgerStore(services);
  await getState().loadLedger();
  return { getState, ...services };
}

function createAddition(id: string) {
  return (ledger: Ledger) => upsertRecords(ledger, { holdings: [buildHolding({ id })] });
}

describe('loadLedger', () => {
  it.each([
    ['ledger/manifest', '{', 'unreadable'],
    ['ledger/manifest', '{"formatVersion":2}', 'newerFormat'],
    ['ledger/holdings/1/0', '[{"id":"a"}]', 'unreadable'],
  ])('reports %s holding %p as %s', async (key, value, reason) => {
    const { getState } = await loadStore({ [key]: value });

    expect(getState().loadFailure?.reason).toBe(reason);
  });
});

describe('updateLedger', () => {
  it('never overwrites data that failed to load', async () => {
    const { getState, storage } = await loadStore({ 'ledger/manifest': '{' });

    await Promise.allSettled([getState().updateLedger(createAddition('a'))]);

    expect(await storage.getItem('ledger/manifest')).toBe('{');
  });

  it('applies concurrent updates in order', async () => {
    const { getState } = await loadStore();

    await Promise.all(['a', 'b'].map((id) => getState().updateLedger(createAddition(id))));

    expect(getState().ledger.holdings.map(({ id }) => id)).toEqual(['holding-1', 'a', 'b']);
  });

  it.each([
    ['an invalid record', { holdings: [buildHolding({ fineness: NaN })] }, 'Fineness'],
    [
      'too many disposed pieces',
      { disposals: [buildDisposal({ quantity: 2 })] },
      'exceeds quantity 1',
    ],
    [
      'over 20,000 holdings',
      {
        holdings: Array.from({ length: 20_000 }, (_, index) => buildHolding({ id: String(index) })),
      },
      '20,000 holdings at most',
    ],
  ])('refuses %s', async (_name, records, expectedMessage) => {
    const { getState } = await loadStore();

    await expect(
      getState().updateLedger((ledger) => upsertRecords(ledger, records)),
    ).rejects.toThrow(expectedMessage);
  });

  it('adopts a rejected write that took effect, as iOS allows', async () => {
    const { getState, storage } = await loadStore();
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key === 'ledger/manifest') throw new Error('write failed');
    };

    await Promise.allSettled([getState().updateLedger(createAddition('a'))]);

    expect(getState().ledger.holdings).toHaveLength(2);
  });

  it('writes the recovery file shortly afterwards', async () => {
    const { getState, recoveryFile } = await loadStore();

    await getState().updateLedger(createAddition('added'));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await recoveryFile.readText()).toContain('"id":"added"');
  });
});
