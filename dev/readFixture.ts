import { readFileSync } from 'node:fs';
import path from 'node:path';

/** For tests and scripts, which run in Node. */
export function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}

export const TEST_PASSPHRASE = readFixture('backup-v1.passphrase').toString();
