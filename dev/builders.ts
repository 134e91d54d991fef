import { createEmptyLedger } from '@/domain/ledgerUpdates';
import type { Disposal } from '@/types/disposal';
import type { Holding } from '@/types/holding';
import type { Ledger } from '@/types/ledger';
import type { Purchase } from '@/types/purchase';
import type { Settings } from '@/types/settings';
import type { DailySnapshot, SpotQuote } from '@/types/spot';

/** 09:38 local time on Friday 8 January 2027. */
export const TEST_NOW = new Date(2027, 0, 8, 9, 38);

/** By default one coin of exactly 1 ozt of pure gold, so that its melt value equals spot. */
export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: 'holding-1',
    name: 'Gold coin',
    metal: 'gold',
    form: 'coin',
    quantity: 1,
    grossWeight: 1,
    weightUnit: 'ozt',
    fineness: 1,
    stoneGrams: 0,
    createdAt: '2025-03-14T12:00:00.000Z',
    updatedAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  const holdingId = overrides.holdingId ?? 'holding-1';
  return {
    id: `purchase-of-${holdingId}`,
    holdingId,
    date: '2025-03-14',
    price: 50_000,
    postage: 0,
    vat: 0,
    currency: 'GBP',
    ...overrides,
  };
}

export function buildDisposal(overrides: Partial<Disposal> = {}): Disposal {
  return {
    id: 'disposal-1',
    holdingId: 'holding-1',
    type: 'sold',
    date: '2026-11-03',
    quantity: 1,
    proceeds: 60_000,
    currency: 'GBP',
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<SpotQuote> = {}): SpotQuote {
  return {
    metal: 'gold',
    currency: 'GBP',
    price: 2000,
    fetchedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<DailySnapshot> = {}): DailySnapshot {
  const date = overrides.date ?? '2027-01-07';
  return {
    date,
    recordedAt: new Date(`${date}T09:00:00`).toISOString(),
    currency: 'GBP',
    spot: { gold: 2000 },
    fx: {},
    totalValue: 200_000,
    fineOzt: { gold: 1, silver: 0, platinum: 0, palladium: 0 },
    ...overrides,
  };
}

export type LedgerOverrides = Partial<Omit<Ledger, 'settings'>> & { settings?: Partial<Settings> };

export function buildLedger({ settings, ...collections }: LedgerOverrides = {}): Ledger {
  const emptyLedger = createEmptyLedger('GBP');
  return { ...emptyLedger, ...collections, settings: { ...emptyLedger.settings, ...settings } };
}
