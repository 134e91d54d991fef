import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/domain/ledgerUpdates';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatter } from '@/hooks/useFormatter';
import { useLock } from '@/hooks/useLock';
import { useStores } from '@/hooks/useStores';
import type { Ledger } from '@/types/ledger';
import { formatFullTimestamp } from '@/utils/dates';

function LedgerCounts({ ledger }: { ledger: Ledger }): ReactElement {
  const { formatCount } = useFormatter();
  return (
    <>
      <Text variant="figure">{formatCount(ledger.holdings.length, 'holding')}</Text>
      <Note>{formatCount(ledger.purchases.length, 'purchase')}</Note>
      <Note>{formatCount(ledger.disposals.length, 'disposal')}</Note>
      <Note>{formatCount(ledger.snapshots.length, 'recorded day')}</Note>
    </>
  );
}

interface RestoreReviewProps {
  backupLedger: Ledger;
  onRestored?: () => void;
  onCancel: () => void;
}

export function RestoreReview({
  backupLedger,
  onRestored,
  onCancel,
}: RestoreReviewProps): ReactElement {
  const { ledger, loadFailure, replaceLedger } = useStore(useStores().ledger);
  const { verifyOwner } = useLock();
  const { showSuccess } = useFeedback();
  const { lastBackupAt } = backupLedger.settings;

  const [restoreLedger, isRestoring] = useAsyncAction(async () => {
    if (!(await verifyOwner('Replace your ledger'))) return;
    // A restore never reveals figures that are hidden now.
    const stealth = ledger.settings.stealth || backupLedger.settings.stealth;
    await replaceLedger(updateSettings(backupLedger, { stealth }));
    showSuccess('Backup restored');
    onRestored?.();
  }, "Couldn't restore. Check that this phone has free space, then try again.");

  return (
    <>
      {lastBackupAt !== null && <Text>Backup of {formatFullTimestamp(lastBackupAt)}</Text>}
      <Columns>
        <Card isTinted className="grow gap-1 p-3.5">
          <Text variant="section" tone="link">
            In the backup
          </Text>
          <LedgerCounts ledger={backupLedger} />
        </Card>
        <Card className="grow gap-1 p-3.5">
          <Text variant="section" tone="muted">
            On this phone
          </Text>
          {loadFailure ? (
            <Note>{"A ledger that can't be opened"}</Note>
          ) : (
            <LedgerCounts ledger={ledger} />
          )}
        </Card>
      </Columns>
      <Banner message="Restoring replaces everything on this phone except its lock settings. It can't be undone." />
      <Button label="Replace with this backup" isBusy={isRestoring} onPress={restoreLedger} />
      <Button variant="outline" label="Cancel" onPress={onCancel} />
    </>
  );
}
