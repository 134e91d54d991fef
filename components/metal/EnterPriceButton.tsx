import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { ManualPriceSheet } from '@/components/spot/ManualPriceSheet';
import { Chip } from '@/components/ui/Chip';
import type { Metal } from '@/constants/metals';
import { mergeQuotes } from '@/domain/prices';
import { useSaveLedger } from '@/hooks/useSaveLedger';
import { useServices } from '@/hooks/useServices';
import type { SpotQuote } from '@/types/spot';

export function EnterPriceButton({ metal }: { metal: Metal }): ReactElement {
  const { clock } = useServices();
  const saveLedger = useSaveLedger();
  const [isOpen, setIsOpen] = useState(false);

  function saveQuote(quote: SpotQuote): Promise<boolean> {
    return saveLedger(
      (ledger) => ({ ...ledger, quotes: mergeQuotes(ledger.quotes, [quote], clock.getNow()) }),
      'Using your price',
    );
  }

  return (
    <>
      <Chip icon={Pencil} label="Enter a price" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ManualPriceSheet
          metal={metal}
          hint="It is marked as yours wherever it is used, and the next fetched price replaces it."
          onSubmit={saveQuote}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
