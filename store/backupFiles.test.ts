import { buildLedger } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';

import { readBackupFile, writeBackupFile } from './backupFiles';

describe('writeBackupFile', () => {
  it('rejects when the written file does not decrypt', async () => {
    const services = createStandIns();
    services.files.readExport = async (uri) => services.files.exportsByUri.get(uri)!.slice(0, -1);

    await expect(writeBackupFile(services, buildLedger(), 'test passphrase')).rejects.toThrow(
      'failed verification',
    );
  });
});

describe('readBackupFile', () => {
  it('refuses a file over 25 MB by its size alone', async () => {
    const file = {
      name: 'video.mp4',
      byteCount: 26 * 1024 * 1024,
      readBytes: () => Promise.reject(new Error('readBytes was called')),
    };

    await expect(readBackupFile(file)).rejects.toThrow('25 MB at most');
  });
});
