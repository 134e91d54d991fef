import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { deleteHoldings } from '@/domain/ledgerUpdates';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenFilteredHoldings } from '@/hooks/useHoldingFilter';
import { SAVE_FAILURE_MESSAGE, useSaveLedger } from '@/hooks/useSaveLedger';

import type { ImportStepProps } from './stepProps';

export function ResultStep({ flow, proposal }: ImportStepProps): ReactElement {
  const formatter = useFormatter();
  const saveLedger = useSaveLedger();
  const openFilteredHoldings = useOpenFilteredHoldings();
  const holdingIds = proposal.records.holdings.map(({ id }) => id);

  const [undoImport, isUndoing] = useAsyncAction(async () => {
    if (await saveLedger((ledger) => deleteHoldings(ledger, holdingIds), 'Import undone')) {
      flow.setStep({ name: 'file' });
    }
  }, SAVE_FAILURE_MESSAGE);

  return (
    <Screen>
      <ScreenTitle title="Import" />
      <EmptyState
        icon={Check}
        tone="gain"
        title={`${formatter.formatCount(holdingIds.length, 'holding')} added`}
        message="Importing this file again won't add any of them twice."
      >
        <Button label="See your holdings" onPress={() => openFilteredHoldings({})} />
        <Button
          variant="outline"
          icon={Undo2}
          label="Undo"
          isBusy={isUndoing}
          onPress={undoImport}
        />
      </EmptyState>
    </Screen>
  );
}
