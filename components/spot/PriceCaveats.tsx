import { least } from 'd3-array';
import type { ReactElement } from 'react';

import { Note } from '@/components/ui/Note';
import type { Metal } from '@/constants/metals';
import { isQuoteStale, type Prices } from '@/domain/prices';
import { usePrices } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/utils/dates';
import { capitalizeText, formatList } from '@/utils/text';

interface PriceCaveatsProps {
  /** The metals on which a total is built. */
  metals: Metal[];
  /** Defaults to the ledger's prices. */
  prices?: Prices;
}

/** States which prices behind a total are missing, typed or stale. */
export function PriceCaveats({ metals, prices: customPrices }: PriceCaveatsProps): ReactElement {
  const now = useNow();
  const ledgerPrices = usePrices();
  const prices = customPrices ?? ledgerPrices;
  const unpricedMetals = metals.filter((metal) => prices[metal] === null);
  const manualMetals = metals.filter((metal) => prices[metal]?.isManual);
  const staleQuotes = metals
    .flatMap((metal) => prices[metal] ?? [])
    .filter((quote) => isQuoteStale(quote, now));
  const oldestQuote = least(staleQuotes, ({ fetchedAt }) => fetchedAt);
  return (
    <>
      {unpricedMetals.length > 0 && (
        <Note>
          {capitalizeText(formatList(unpricedMetals))}{' '}
          {unpricedMetals.length === 1 ? 'has' : 'have'} no price yet.
        </Note>
      )}
      {manualMetals.length > 0 && (
        <Note tone="warning">Uses your own {formatList(manualMetals)} price</Note>
      )}
      {oldestQuote && (
        <Note tone="warning">Uses a stale price, {formatAge(oldestQuote.fetchedAt, now)} old</Note>
      )}
    </>
  );
}
