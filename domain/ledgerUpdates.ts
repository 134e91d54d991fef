import { CURRENCIES } from '@/constants/currencies';
import type { Disposal } from '@/types/disposal';
import type { Holding } from '@/types/holding';
import type { Ledger, LedgerRecords } from '@/types/ledger';
import type { Purchase } from '@/types/purchase';
import type { Settings } from '@/types/settings';

/** The first currency is `regionCurrencyCode` if it is supported, otherwise GBP. */
export function createEmptyLedger(regionCurrencyCode: string | null): Ledger {
  return {
    holdings: [],
    purchases: [],
    disposals: [],
    snapshots: [],
    quotes: [],
    settings: {
      currency: CURRENCIES.find((currency) => currency === regionCurrencyCode) ?? 'GBP',
      displayUnit: 'ozt',
      yearStart: '01-01',
      stealth: false,
      backupReminder: false,
      dailyReminder: false,
      dailyHour: 9,
      csvIncludeLocations: false,
      lastBackupAt: null,
    },
  };
}

/** Replaces the records whose id is in `updates`, keeping their order, and appends the others. */
function upsertById<Item extends { id: string }>(records: Item[], updates: Item[] = []): Item[] {
  if (updates.length === 0) return records;
  const recordsById = new Map<string, Item>();
  for (const record of records.concat(updates)) recordsById.set(record.id, record);
  return [...recordsById.values()];
}

/** Returns `records` itself if none matches, so that a save skips the unchanged collection. */
function removeMatching<Item>(records: Item[], isMatch: (record: Item) => boolean): Item[] {
  return records.some(isMatch) ? records.filter((record) => !isMatch(record)) : records;
}

/**
 * Adds or replaces records by id. Repeating the call, as a retried save does, adds nothing twice.
 */
export function upsertRecords(ledger: Ledger, records: Partial<LedgerRecords>): Ledger {
  return {
    ...ledger,
    holdings: upsertById(ledger.holdings, records.holdings),
    purchases: upsertById(ledger.purchases, records.purchases),
    disposals: upsertById(ledger.disposals, records.disposals),
  };
}

/** Adds or replaces `holding`, and makes `purchase` its only purchase. */
export function upsertHolding(ledger: Ledger, holding: Holding, purchase: Purchase | null): Ledger {
  const purchases = removeMatching(
    ledger.purchases,
    ({ id, holdingId }) => holdingId === holding.id && id !== purchase?.id,
  );
  return upsertRecords(
    { ...ledger, purchases },
    { holdings: [holding], purchases: purchase ? [purchase] : [] },
  );
}

/** Deletes the holdings with their purchases and disposals. */
export function deleteHoldings(ledger: Ledger, holdingIds: Holding['id'][]): Ledger {
  const deletedIds = new Set(holdingIds);
  return {
    ...ledger,
    holdings: removeMatching(ledger.holdings, ({ id }) => deletedIds.has(id)),
    purchases: removeMatching(ledger.purchases, ({ holdingId }) => deletedIds.has(holdingId)),
    disposals: removeMatching(ledger.disposals, ({ holdingId }) => deletedIds.has(holdingId)),
  };
}

export function deleteDisposal(ledger: Ledger, disposalId: Disposal['id']): Ledger {
  return { ...ledger, disposals: removeMatching(ledger.disposals, ({ id }) => id === disposalId) };
}

export function updateSettings(ledger: Ledger, changes: Partial<Settings>): Ledger {
  return { ...ledger, settings: { ...ledger.settings, ...changes } };
}
