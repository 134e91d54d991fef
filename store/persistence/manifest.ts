import { z } from 'zod';

import { collectionNameSchema, type CollectionName } from '@/types/ledger';

export const STORAGE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'ledger/manifest';
export const COLLECTION_NAMES = collectionNameSchema.options;

const CHUNK_KEY = /^ledger\/\w+\/(\d+)\/\d+$/;
const MAX_CHUNK_COUNT = 1000;

export const manifestSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  collections: z.record(
    collectionNameSchema,
    z.object({
      revision: z.int().positive(),
      chunkCount: z.int().positive().max(MAX_CHUNK_COUNT),
      byteCount: z.int().positive(),
    }),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry = Manifest['collections'][CollectionName];

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** Parses a manifest or a recovery file. Throws `NewerFormatError` if a later release wrote it. */
export function parseVersionedJson(json: string): Record<string, unknown> {
  const data = z.looseObject({ formatVersion: z.int().positive() }).parse(JSON.parse(json));
  if (data.formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion ${data.formatVersion} exceeds ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return data;
}

export function getChunkKeys(
  name: CollectionName,
  { revision, chunkCount }: ManifestEntry,
): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `ledger/${name}/${revision}/${index}`);
}

/** Returns the revision in a chunk's `key`, or null for any other key. */
export function getChunkRevision(key: string): number | null {
  const match = CHUNK_KEY.exec(key);
  return match && Number(match[1]);
}
