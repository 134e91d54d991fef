import { parseLedger } from '@/domain/ledgerValidation';
import type { RecoveryFile } from '@/services/storage';
import type { Ledger } from '@/types/ledger';
import { timestampSchema, type Timestamp } from '@/types/primitives';

import { parseVersionedJson, STORAGE_FORMAT_VERSION } from './manifest';

/**
 * A second copy of the ledger, kept because AsyncStorage resets itself when it cannot be opened.
 */
export interface RecoveryCopy {
  ledger: Ledger;
  savedAt: Timestamp;
}

/** Resolves with null if there is no file. Rejects if the file is unreadable or invalid. */
export async function readRecoveryCopy(file: RecoveryFile): Promise<RecoveryCopy | null> {
  const json = await file.readText();
  if (json === null) return null;
  const data = parseVersionedJson(json);
  return { ledger: parseLedger(data.ledger), savedAt: timestampSchema.parse(data.savedAt) };
}

/** A ledger without holdings has nothing to recover, so it deletes the file. */
export function writeRecoveryCopy(file: RecoveryFile, ledger: Ledger, now: Date): Promise<void> {
  if (ledger.holdings.length === 0) return file.deleteFile();
  return file.writeText(
    JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, savedAt: now.toISOString(), ledger }),
  );
}
