import { screen } from '@testing-library/react-native';

import { buildHolding, buildPurchase } from '@/dev/builders';
import { TEST_PASSPHRASE } from '@/dev/readFixture';
import type { MemoryFile } from '@/dev/standIns/files';

import {
  advanceTime,
  fillFields,
  getStoredLedger,
  pressControls,
  renderApp,
} from '../support/renderApp';

const records = { holdings: [buildHolding()], purchases: [buildPurchase()] };

async function waitForKeyDerivation() {
  while (screen.queryByRole('progressbar')) await advanceTime();
}

async function createSharedBackup() {
  const services = await renderApp({ url: '/settings', ledger: records });
  await pressControls(/^Backup and restore/);
  await fillFields({ Passphrase: TEST_PASSPHRASE, 'Passphrase again': TEST_PASSPHRASE });
  await pressControls('Create backup');
  await waitForKeyDerivation();
  await pressControls('Share backup');
  return services;
}

describe('acceptance check 10: backup round trip', () => {
  let backupFile: MemoryFile;

  beforeAll(async () => {
    [backupFile] = (await createSharedBackup()).files.sharedFiles;
    screen.unmount();
  });

  async function openBackupAfterDeletion(passphrase: string) {
    const services = await renderApp({ url: '/settings', ledger: records });
    services.files.fileToPick = backupFile;
    await pressControls(
      'Delete all data',
      'Delete all',
      'Restore a backup',
      'Choose a backup file',
    );
    jest.spyOn(services.storage, 'setItem');
    await fillFields({ Passphrase: passphrase });
    await pressControls('Open backup');
    await waitForKeyDerivation();
    return services;
  }

  it('refuses a wrong passphrase', async () => {
    await openBackupAfterDeletion('incorrect passphrase');

    expect(screen.getByText('Passphrase incorrect or file damaged')).toBeOnTheScreen();
  });

  it('writes nothing after a wrong passphrase', async () => {
    const { storage } = await openBackupAfterDeletion('incorrect passphrase');

    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it('returns the data with the right passphrase', async () => {
    const services = await openBackupAfterDeletion(TEST_PASSPHRASE);

    await pressControls('Replace with this backup');

    expect(await getStoredLedger(services)).toMatchObject(records);
  });
});

describe('lastBackupAt', () => {
  it('stays null after the share sheet closes', async () => {
    const services = await createSharedBackup();

    expect((await getStoredLedger(services)).settings.lastBackupAt).toBeNull();
  });

  it('moves when the user confirms that the file is saved', async () => {
    await createSharedBackup();

    await pressControls("Yes, it's saved");

    expect(screen.getByText('Last backup today')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function renderSettings() {
    const services = await renderApp({
      url: '/settings',
      ledger: { ...records, settings: { dailyReminder: true } },
    });
    await services.files.writeExport('holdings.csv', new Uint8Array(1));
    await advanceTime(3000);
    return services;
  }

  it('removes the recovery file', async () => {
    const { recoveryFile } = await renderSettings();

    await pressControls('Delete all data', 'Delete all');

    expect(await recoveryFile.readText()).toBeNull();
  });

  it('removes exported files', async () => {
    const { files } = await renderSettings();

    await pressControls('Delete all data', 'Delete all');

    expect(files.exportsByUri.size).toBe(0);
  });

  it('cancels reminders', async () => {
    const { notifications } = await renderSettings();

    await pressControls('Delete all data', 'Delete all');

    expect(notifications.scheduledById.size).toBe(0);
  });

  it('deletes nothing when authentication fails', async () => {
    const services = await renderSettings();
    services.authenticator.mode = 'fail';

    await pressControls('Delete all data', 'Delete all');

    expect(await getStoredLedger(services)).toMatchObject(records);
  });
});
