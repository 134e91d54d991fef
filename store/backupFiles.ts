import { MAX_BACKUP_BYTES } from '@/constants/limits';
import {
  BACKUP_COST,
  decryptLedger,
  deriveBackupKey,
  encryptLedger,
} from '@/domain/backup/encryption';
import { NONCE_LENGTH, parseHeader, SALT_LENGTH } from '@/domain/backup/header';
import { updateSettings } from '@/domain/ledgerUpdates';
import type { Services } from '@/services';
import type { PickedFile } from '@/services/files';
import type { Ledger } from '@/types/ledger';
import type { Timestamp } from '@/types/primitives';
import { getCalendarDate } from '@/utils/dates';
import { UserFacingError } from '@/utils/errors';

export interface WrittenBackup {
  uri: string;
  fileName: string;
  createdAt: Timestamp;
}

/**
 * Writes an encrypted export, then reads it back and decrypts it. Its `lastBackupAt` is its own
 * date.
 */
export async function writeBackupFile(
  { files, random, clock }: Pick<Services, 'files' | 'random' | 'clock'>,
  ledger: Ledger,
  passphrase: string,
  onProgress?: (fraction: number) => void,
): Promise<WrittenBackup> {
  const createdAt = clock.getNow().toISOString();
  const fileName = `cupel-${getCalendarDate(createdAt)}.cupel`;
  const header = {
    cost: BACKUP_COST,
    salt: random.getBytes(SALT_LENGTH),
    nonce: random.getBytes(NONCE_LENGTH),
  };
  const key = await deriveBackupKey(passphrase, header, onProgress);
  const uri = await files.writeExport(
    fileName,
    encryptLedger(updateSettings(ledger, { lastBackupAt: createdAt }), header, key),
  );
  try {
    decryptLedger(await files.readExport(uri), key);
  } catch (error) {
    throw new Error(`backup ${fileName} failed verification`, { cause: error });
  }
  return { uri, fileName, createdAt };
}

/** Refuses a file that is too large or is not a backup, before any passphrase is requested. */
export async function readBackupFile(file: PickedFile): Promise<Uint8Array> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new UserFacingError('This file is too large. A Cupel backup is 25 MB at most.');
  }
  const fileBytes = await file.readBytes();
  parseHeader(fileBytes);
  return fileBytes;
}

export async function decryptBackupFile(
  fileBytes: Uint8Array,
  passphrase: string,
  onProgress?: (fraction: number) => void,
): Promise<Ledger> {
  return decryptLedger(
    fileBytes,
    await deriveBackupKey(passphrase, parseHeader(fileBytes), onProgress),
  );
}
