import { readFixture } from '@/dev/readFixture';
import { createMemoryRecoveryFile, createMemoryStorage } from '@/dev/standIns/storage';

import { decryptBackupFile } from './backupFiles';
import { readStoredLedger } from './persistence/ledgerStorage';
import { readRecoveryCopy } from './persistence/recoveryCopy';
import { selectTotals } from './selectors';

// These fixtures are what released versions wrote. They never change: a new format adds its own.

describe('backup format 1', () => {
  const bytes = readFixture('backup-v1.cupel');

  it('has the release scrypt cost in its header', () => {
    expect([...bytes.subarray(5, 9)]).toEqual([1, 15, 8, 3]);
  });

  it('restores the sample ledger', async () => {
    const ledger = await decryptBackupFile(bytes, readFixture('backup-v1.passphrase').toString());

    expect({
      recordCounts: [ledger.holdings, ledger.purchases, ledger.disposals, ledger.snapshots].map(
        ({ length }) => length,
      ),
      meltValue: selectTotals(ledger).meltValue,
      backupDate: ledger.settings.lastBackupAt?.slice(0, 10),
    }).toEqual({ recordCounts: [30, 25, 4, 731], meltValue: 3_861_992, backupDate: '2027-01-08' });
  });
});

describe('storage format 1', () => {
  const recoveryText = readFixture('recovery-v1.json').toString();
  const expectedLedger = JSON.parse(recoveryText).ledger;

  it('loads every field from its keys', async () => {
    const storage = createMemoryStorage();
    for (const [key, value] of Object.entries<string>(
      JSON.parse(readFixture('storage-v1.json').toString()),
    )) {
      await storage.setItem(key, value);
    }

    expect((await readStoredLedger(storage))?.ledger).toMatchObject(expectedLedger);
  });

  it('loads every field from its recovery file', async () => {
    const recoveryFile = createMemoryRecoveryFile();
    await recoveryFile.writeText(recoveryText);

    expect((await readRecoveryCopy(recoveryFile))?.ledger).toMatchObject(expectedLedger);
  });
});
