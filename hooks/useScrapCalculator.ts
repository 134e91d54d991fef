import { useState } from 'react';

import { mapMetals } from '@/constants/metals';
import {
  parseScrapLine,
  type ScrapLineResult,
  type ScrapLineValues,
} from '@/domain/forms/scrapForm';
import { upsertRecords } from '@/domain/ledgerUpdates';
import type { Prices } from '@/domain/prices';
import { buildScrapHolding, valueScrap, type ScrapValuation } from '@/domain/scrap';

import { usePrices, useSettings } from './useLedger';
import { useSaveLedger } from './useSaveLedger';
import { useServices } from './useServices';

export interface ScrapLine extends ScrapLineResult {
  /** Also the id of the holding that the line is saved as. */
  id: string;
  values: ScrapLineValues;
}

export interface ScrapCalculator {
  lines: ScrapLine[];
  offerText: string;
  /** The ledger's prices, overridden by `typedPrices`. */
  prices: Prices;
  typedPrices: Partial<Prices>;
  valuation: ScrapValuation;
  hasInvalidLine: boolean;
  addLine: () => void;
  updateLine: (id: string, changes: Partial<ScrapLineValues>) => void;
  removeLine: (id: string) => void;
  clearLines: () => void;
  setOfferText: (text: string) => void;
  setTypedPrices: (prices: Partial<Prices>) => void;
  saveHoldings: () => Promise<void>;
}

/** Holds the calculator's state in memory. Only `saveHoldings` stores anything. */
export function useScrapCalculator(): ScrapCalculator {
  const { region, random, clock } = useServices();
  const { currency } = useSettings();
  const ledgerPrices = usePrices();
  const saveLedger = useSaveLedger();

  function createLine(
    { metal, purity }: Pick<ScrapLineValues, 'metal' | 'purity'> = { metal: 'gold', purity: '9' },
  ): ScrapLine {
    return {
      id: random.createId(),
      values: { metal, purity, grossWeight: '', stoneGrams: '' },
      piece: null,
      error: null,
    };
  }

  const [lines, setLines] = useState(() => [createLine()]);
  const [offerText, setOfferText] = useState('');
  const [typedPrices, setTypedPrices] = useState<Partial<Prices>>({});
  const prices = mapMetals((metal) =>
    typedPrices[metal]?.currency === currency ? typedPrices[metal] : ledgerPrices[metal],
  );

  function applyChanges(line: ScrapLine, changes: Partial<ScrapLineValues>): ScrapLine {
    const values = { ...line.values, ...changes };
    return { id: line.id, values, ...parseScrapLine(values, region) };
  }

  function clearLines(): void {
    setLines([createLine()]);
    setOfferText('');
    setTypedPrices({});
  }

  async function saveHoldings(): Promise<void> {
    const createdAt = clock.getNow().toISOString();
    const holdings = lines.flatMap(({ id, piece }) =>
      piece ? buildScrapHolding(piece, id, createdAt) : [],
    );
    if (await saveLedger((ledger) => upsertRecords(ledger, { holdings }), 'Added to your ledger')) {
      clearLines();
    }
  }

  return {
    lines,
    offerText,
    prices,
    typedPrices,
    valuation: valueScrap(
      lines.flatMap(({ piece }) => piece ?? []),
      mapMetals((metal) => prices[metal]?.price ?? null),
    ),
    hasInvalidLine: lines.some(({ error }) => error !== null),
    addLine: () => setLines([...lines, createLine(lines.at(-1)?.values)]),
    updateLine: (id, changes) =>
      setLines((current) =>
        current.map((line) => (line.id === id ? applyChanges(line, changes) : line)),
      ),
    removeLine: (id) =>
      setLines(lines.length > 1 ? lines.filter((line) => line.id !== id) : [createLine()]),
    clearLines,
    setOfferText,
    setTypedPrices,
    saveHoldings,
  };
}
