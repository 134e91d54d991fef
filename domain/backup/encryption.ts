import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Ledger } from '@/types/ledger';
import { UserFacingError } from '@/utils/errors';

import { parseLedger } from '../ledgerValidation';
import {
  DAMAGED_BACKUP_MESSAGE,
  encodeHeader,
  HEADER_LENGTH,
  parseHeader,
  type BackupHeader,
  type ScryptCost,
} from './header';

/** An OWASP minimum for scrypt. */
export const BACKUP_COST: ScryptCost = { logN: 15, r: 8, p: 3 };

const KEY_LENGTH = 32;
/**
 * Each yield waits for the next frame, so scrypt's default of 10 ms would nearly double its
 * duration.
 */
const YIELD_INTERVAL_MS = 80;

/** `onProgress` receives a fraction from 0 to 1, and cancels the derivation by throwing. */
export function deriveBackupKey(
  passphrase: string,
  { cost, salt }: BackupHeader,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const passphraseBytes = utf8ToBytes(passphrase.normalize('NFC'));
  return scryptAsync(passphraseBytes, salt, {
    N: 2 ** cost.logN,
    r: cost.r,
    p: cost.p,
    dkLen: KEY_LENGTH,
    asyncTick: YIELD_INTERVAL_MS,
    onProgress,
  });
}

export function encryptLedger(ledger: Ledger, header: BackupHeader, key: Uint8Array): Uint8Array {
  const headerBytes = encodeHeader(header);
  const cipher = xchacha20poly1305(key, header.nonce, headerBytes);
  return concatBytes(headerBytes, cipher.encrypt(utf8ToBytes(JSON.stringify(ledger))));
}

/**
 * Throws a `UserFacingError` unless `fileBytes` authenticate under `key` and hold a valid ledger.
 */
export function decryptLedger(fileBytes: Uint8Array, key: Uint8Array): Ledger {
  const { nonce } = parseHeader(fileBytes);
  try {
    const cipher = xchacha20poly1305(key, nonce, fileBytes.subarray(0, HEADER_LENGTH));
    return parseLedger(JSON.parse(bytesToUtf8(cipher.decrypt(fileBytes.subarray(HEADER_LENGTH)))));
  } catch (error) {
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE, { cause: error });
  }
}
