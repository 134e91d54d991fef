import { max, sum } from 'd3-array';

import { MAX_LEDGER_BYTES } from '@/constants/limits';
import { parseLedger } from '@/domain/ledgerValidation';
import type { KeyValueStorage } from '@/services/storage';
import type { CollectionName, Ledger } from '@/types/ledger';
import { UserFacingError } from '@/utils/errors';
import { countUtf8Bytes } from '@/utils/text';

import { splitIntoChunks } from './chunks';
import {
  COLLECTION_NAMES,
  getChunkKeys,
  getChunkRevision,
  MANIFEST_KEY,
  manifestSchema,
  parseVersionedJson,
  STORAGE_FORMAT_VERSION,
  type Manifest,
} from './manifest';

/** A ledger with the manifest that locates it in storage. */
export interface StoredLedger {
  ledger: Ledger;
  manifest: Manifest;
}

async function readCollection(
  storage: KeyValueStorage,
  manifest: Manifest,
  name: CollectionName,
): Promise<unknown> {
  const keys = getChunkKeys(name, manifest.collections[name]);
  const chunks = await Promise.all(keys.map((key) => storage.getItem(key)));
  if (chunks.includes(null)) throw new Error(`chunk ${keys[chunks.indexOf(null)]} is missing`);
  return JSON.parse(chunks.join(''));
}

/** Resolves with null if there is no manifest. Rejects if the data is unreadable or invalid. */
export async function readStoredLedger(storage: KeyValueStorage): Promise<StoredLedger | null> {
  const manifestJson = await storage.getItem(MANIFEST_KEY);
  if (manifestJson === null) return null;

  const manifest = manifestSchema.parse(parseVersionedJson(manifestJson));
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [name, await readCollection(storage, manifest, name)]),
  );
  return { ledger: parseLedger(Object.fromEntries(entries)), manifest };
}

/**
 * A retried save reuses its revision, so failed saves do not accumulate chunks. Without a readable
 * manifest, the revision exceeds every stored one, so no existing chunk is overwritten.
 */
async function getNextRevision(storage: KeyValueStorage, manifest?: Manifest): Promise<number> {
  const latestRevision = manifest
    ? max(Object.values(manifest.collections), ({ revision }) => revision)
    : max(await storage.getAllKeys(), getChunkRevision);
  return (latestRevision ?? 0) + 1;
}

async function deleteUnreferencedChunks(
  storage: KeyValueStorage,
  manifest: Manifest,
): Promise<void> {
  const referencedKeys = new Set(
    COLLECTION_NAMES.flatMap((name) => getChunkKeys(name, manifest.collections[name])),
  );
  const keys = await storage.getAllKeys();
  const unreferencedKeys = keys.filter(
    (key) => getChunkRevision(key) !== null && !referencedKeys.has(key),
  );
  if (unreferencedKeys.length > 0) await storage.removeItems(unreferencedKeys);
}

/**
 * Writes the collections that differ from `previous` under a new revision, then commits them by
 * replacing the manifest. An interruption at any step leaves the previous ledger or the new one.
 */
export async function writeStoredLedger(
  storage: KeyValueStorage,
  ledger: Ledger,
  previous: StoredLedger | null,
): Promise<StoredLedger> {
  const revision = await getNextRevision(storage, previous?.manifest);
  const collections = { ...previous?.manifest.collections };
  const chunksByKey = new Map<string, string>();
  for (const name of COLLECTION_NAMES) {
    if (ledger[name] === previous?.ledger[name]) continue;
    const json = JSON.stringify(ledger[name]);
    const chunks = splitIntoChunks(json);
    const entry = {
      revision,
      chunkCount: chunks.length,
      byteCount: countUtf8Bytes(json),
    };
    collections[name] = entry;
    getChunkKeys(name, entry).forEach((key, index) => chunksByKey.set(key, chunks[index]));
  }
  const manifest = manifestSchema.parse({ formatVersion: STORAGE_FORMAT_VERSION, collections });
  if (sum(Object.values(manifest.collections), ({ byteCount }) => byteCount) > MAX_LEDGER_BYTES) {
    throw new UserFacingError('This would take your ledger past its limit of 20 MB.');
  }

  for (const [key, chunk] of chunksByKey) await storage.setItem(key, chunk);
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  // The save is committed. The next save deletes any chunk that this cleanup leaves.
  await deleteUnreferencedChunks(storage, manifest).catch(() => undefined);
  return { ledger, manifest };
}
