import fc from 'fast-check';

import { buildHolding, buildLedger } from '@/dev/builders';
import { decryptBackupFile } from '@/store/backupFiles';
import { arbitraryLedger } from '@/tests/support/arbitraries';
import { UserFacingError } from '@/utils/errors';

import { deriveBackupKey, encryptLedger } from './encryption';

const PASSPHRASE = 'caf\u00E9 test passphrase';
const DAMAGED = 'Passphrase incorrect or file damaged';
const header = {
  cost: { logN: 4, r: 2, p: 2 },
  salt: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(24).fill(2),
};

async function createBackup(ledger = buildLedger({ holdings: [buildHolding()] })) {
  return encryptLedger(ledger, header, await deriveBackupKey(PASSPHRASE, header));
}

describe('a backup', () => {
  it('returns any ledger unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryLedger, async (ledger) => {
        expect(await decryptBackupFile(await createBackup(ledger), PASSPHRASE)).toEqual(ledger);
      }),
    );
  });

  it('opens with the decomposed form of its passphrase', async () => {
    expect(
      (await decryptBackupFile(await createBackup(), 'cafe\u0301 test passphrase')).holdings,
    ).toEqual([buildHolding()]);
  });

  it('does not trim the passphrase', async () => {
    await expect(decryptBackupFile(await createBackup(), `${PASSPHRASE} `)).rejects.toThrow(
      DAMAGED,
    );
  });

  it.each([
    ['version', 5],
    ['logN', 6],
    ['r', 7],
    ['p', 8],
    ['salt', 9],
    ['nonce', 41],
    ['ciphertext', 65],
    ['tag', -1],
  ])('is refused after a change to its %s', async (_field, index) => {
    const bytes = await createBackup();

    await expect(
      decryptBackupFile(bytes.with(index, bytes.at(index)! ^ 1), PASSPHRASE),
    ).rejects.toThrow(DAMAGED);
  });

  it.each([
    [0, 0, "isn't a Cupel backup"],
    [5, 2, 'newer version'],
  ])('with byte %i set to %i is refused as %p', async (index, value, expectedMessage) => {
    await expect(
      decryptBackupFile((await createBackup()).with(index, value), PASSPHRASE),
    ).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['logN', 6, 18],
    ['r', 7, 9],
    ['p', 8, 11],
  ])('derives no key for an excessive %s', async (_field, index, value) => {
    const onProgress = jest.fn();

    await expect(
      decryptBackupFile((await createBackup()).with(index, value), PASSPHRASE, onProgress),
    ).rejects.toThrow(DAMAGED);

    expect(onProgress).not.toHaveBeenCalled();
  });

  it.each([0, 5, 64, 70, -1])('is refused when truncated at %i', async (endIndex) => {
    await expect(
      decryptBackupFile((await createBackup()).slice(0, endIndex), PASSPHRASE),
    ).rejects.toThrow(UserFacingError);
  });

  it('is refused with a message when its tail is arbitrary', async () => {
    const bytes = await createBackup();

    await fc.assert(
      fc.asyncProperty(
        fc.nat(100),
        fc.uint8Array({ maxLength: 200, size: 'max' }),
        async (endIndex, tail) => {
          await expect(
            decryptBackupFile(Uint8Array.of(...bytes.slice(0, endIndex), ...tail), PASSPHRASE),
          ).rejects.toThrow(UserFacingError);
        },
      ),
    );
  });

  it('stops deriving when onProgress throws', async () => {
    const onProgress = jest.fn(() => {
      throw new Error('cancelled');
    });

    await expect(deriveBackupKey(PASSPHRASE, header, onProgress)).rejects.toThrow('cancelled');
  });
});
