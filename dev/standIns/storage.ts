import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { KeyValueStorage, RecoveryFile, SecureStorage } from '@/services/storage';
import { countUtf8Bytes } from '@/utils/text';
import { sum } from 'd3-array';

const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
const MAX_DATABASE_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Has Android's limits: an oversized value is written, and then cannot be read. */
export function createMemoryStorage(): KeyValueStorage {
  const entriesByKey = new Map<string, { value: string; byteCount: number }>();
  return {
    async getItem(key) {
      const entry = entriesByKey.get(key);
      if (entry && entry.byteCount > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`byteCount ${entry.byteCount} of key ${key} exceeds the CursorWindow`);
      }
      return entry?.value ?? null;
    },
    async setItem(key, value) {
      const entry = { value, byteCount: countUtf8Bytes(value) };
      if (
        sum([...entriesByKey.values(), entry], ({ byteCount }) => byteCount) > MAX_DATABASE_BYTES
      ) {
        throw new Error(`key ${key} exceeds the database limit of ${MAX_DATABASE_BYTES} bytes`);
      }
      entriesByKey.set(key, entry);
    },
    getAllKeys: async () => [...entriesByKey.keys()],
    removeItems: async (keys) => keys.forEach((key) => entriesByKey.delete(key)),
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
