import type { KeyValueStorage, RecoveryFile } from '@/services/storage';

import { readStoredLedger, type StoredLedger } from './ledgerStorage';
import { NewerFormatError } from './manifest';
import { readRecoveryCopy, type RecoveryCopy } from './recoveryCopy';

export interface LoadFailure {
  /** `missing` means that there is a recovery file but no manifest. */
  reason: 'unreadable' | 'newerFormat' | 'missing';
  /** Null if there is no usable recovery file. */
  recoveryCopy: RecoveryCopy | null;
}

/** Both fields are null on a fresh install. */
export interface OpenResult {
  stored: StoredLedger | null;
  failure: LoadFailure | null;
}

/** Reads the ledger and writes nothing. Unreadable data is a failure, never an empty ledger. */
export async function openLedger(
  storage: KeyValueStorage,
  recoveryFile: RecoveryFile,
): Promise<OpenResult> {
  try {
    const stored = await readStoredLedger(storage);
    if (stored) return { stored, failure: null };
    const recoveryCopy = await readRecoveryCopy(recoveryFile);
    return { stored: null, failure: recoveryCopy && { reason: 'missing', recoveryCopy } };
  } catch (error) {
    const reason = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
    const recoveryCopy = await readRecoveryCopy(recoveryFile).catch(() => null);
    return { stored: null, failure: { reason, recoveryCopy } };
  }
}
