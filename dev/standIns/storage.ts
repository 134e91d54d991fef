import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { KeyValueStorage, RecoveryFile, SecureStorage } from '@/services/storage';
import { sum } from 'd3-array';

const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
const MAX_DATABASE_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Stores UTF-8 within Android's limits: an oversized value is written, then cannot be read. */
export function createMemoryStorage(): KeyValueStorage {
  const bytesByKey = new Map<string, Uint8Array>();
  return {
    async getItem(key) {
      const bytes = bytesByKey.get(key);
      if (!bytes) return null;
      if (bytes.length > MAX_READABLE_VALUE_BYTES) {
        throw new Error(
          `value of key ${key} has ${bytes.length} bytes and exceeds the CursorWindow`,
        );
      }
      return new TextDecoder().decode(bytes);
    },
    async setItem(key, value) {
      const bytes = new TextEncoder().encode(value);
      const storedByteCount = sum(bytesByKey.values(), ({ length }) => length);
      if (storedByteCount + bytes.length > MAX_DATABASE_BYTES) {
        throw new Error(
          `value of key ${key} exceeds the database limit of ${MAX_DATABASE_BYTES} bytes`,
        );
      }
      bytesByKey.set(key, bytes);
    },
    getAllKeys: async () => [...bytesByKey.keys()],
    removeItems: async (keys) => keys.forEach((key) => bytesByKey.delete(key)),
  };
}

export function createFakeSecureStorage(backingStorage = createMemoryStorage()): SecureStorage {
  return {
    getItem: backingStorage.getItem,
    setItem: backingStorage.setItem,
    removeItem: (key) => backingStorage.removeItems([key]),
  };
}

export function createMemoryRecoveryFile(): RecoveryFile {
  let storedText: string | null = null;
  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
    },
    async deleteFile() {
      storedText = null;
    },
  };
}
