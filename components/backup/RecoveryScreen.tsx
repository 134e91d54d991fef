import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatter } from '@/hooks/useFormatter';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useSaveLedger';
import { useStores } from '@/hooks/useStores';
import type { LoadFailure } from '@/store/persistence/openLedger';
import { formatFullTimestamp } from '@/utils/dates';

import { RestoreFlow } from './RestoreFlow';

const EXPLANATIONS: Record<LoadFailure['reason'], { title: string; message: string }> = {
  unreadable: {
    title: "Your ledger couldn't be opened",
    message: 'Nothing has been changed or deleted. Try again, or bring it back from a copy.',
  },
  missing: {
    title: 'Your ledger needs recovering',
    message: "This phone reset Cupel's storage, but Cupel kept a recovery copy.",
  },
  newerFormat: {
    title: 'This ledger needs a newer Cupel',
    message:
      'A later version of the app saved it. Update Cupel to open it. Nothing has been changed.',
  },
};

export function RecoveryScreen({
  failure: { reason, recoveryCopy },
}: {
  failure: LoadFailure;
}): ReactElement {
  const formatter = useFormatter();
  const ledgerStore = useStores().ledger;
  const { showError } = useFeedback();
  const deleteAllData = useDeleteAllData();
  const [recoverLedger, isRecovering] = useAsyncAction(
    ledgerStore.getState().replaceLedger,
    SAVE_FAILURE_MESSAGE,
  );

  async function retryLoad(): Promise<void> {
    await ledgerStore.getState().loadLedger();
    if (ledgerStore.getState().loadFailure) showError("It still couldn't be opened.");
  }

  return (
    <Screen isRoot>
      <EmptyState icon={DatabaseBackup} tone="warning" {...EXPLANATIONS[reason]}>
        <Button
          variant={recoveryCopy ? 'outline' : 'primary'}
          label="Try again"
          onPress={retryLoad}
        />
        {recoveryCopy && (
          <>
            <Button
              label="Use the recovery copy"
              isBusy={isRecovering}
              onPress={() => recoverLedger(recoveryCopy.ledger)}
            />
            <Note className="text-center">
              {formatter.formatCount(recoveryCopy.ledger.holdings.length, 'holding')}, saved{' '}
              {formatFullTimestamp(recoveryCopy.savedAt)}
            </Note>
          </>
        )}
      </EmptyState>
      <Section title="Restore a backup" />
      <RestoreFlow />
      <Button variant="link" label="Delete it and start again" onPress={deleteAllData} />
    </Screen>
  );
}
