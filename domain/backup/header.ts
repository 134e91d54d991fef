import { concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import { UserFacingError } from '@/utils/errors';

export const SALT_LENGTH = 32;
export const NONCE_LENGTH = 24;
export const HEADER_LENGTH = 65;
export const DAMAGED_BACKUP_MESSAGE = 'Passphrase incorrect or file damaged';

const MAGIC = utf8ToBytes('CUPEL');
const FORMAT_VERSION = 1;
const SALT_OFFSET = HEADER_LENGTH - NONCE_LENGTH - SALT_LENGTH;

export interface ScryptCost {
  logN: number;
  r: number;
  p: number;
}

/** Bounds the memory and time that a file can demand before it is authenticated. */
const MAX_COST: ScryptCost = { logN: 17, r: 8, p: 10 };

export interface BackupHeader {
  cost: ScryptCost;
  salt: Uint8Array;
  nonce: Uint8Array;
}

export function encodeHeader({ cost, salt, nonce }: BackupHeader): Uint8Array {
  return concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION, cost.logN, cost.r, cost.p), salt, nonce);
}

function isCostAllowed(cost: ScryptCost): boolean {
  return (['logN', 'r', 'p'] as const).every(
    (name) => cost[name] >= 1 && cost[name] <= MAX_COST[name],
  );
}

/** Throws a `UserFacingError` if `fileBytes` cannot be a backup that this version reads. */
export function parseHeader(fileBytes: Uint8Array): BackupHeader {
  if (!equalBytes(fileBytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new UserFacingError("This file isn't a Cupel backup.");
  }

  const [formatVersion, logN, r, p] = fileBytes.subarray(MAGIC.length, SALT_OFFSET);
  if (formatVersion > FORMAT_VERSION) {
    throw new UserFacingError(
      'This backup comes from a newer version of Cupel. Update the app, then try again.',
    );
  }
  const cost = { logN, r, p };
  if (
    fileBytes.length <= HEADER_LENGTH ||
    formatVersion !== FORMAT_VERSION ||
    !isCostAllowed(cost)
  ) {
    throw new UserFacingError(DAMAGED_BACKUP_MESSAGE);
  }
  return {
    cost,
    salt: fileBytes.subarray(SALT_OFFSET, SALT_OFFSET + SALT_LENGTH),
    nonce: fileBytes.subarray(SALT_OFFSET + SALT_LENGTH, HEADER_LENGTH),
  };
}
