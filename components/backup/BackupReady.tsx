import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { updateSettings } from '@/domain/ledgerUpdates';
import { navigateBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAVE_FAILURE_MESSAGE, useSaveLedger } from '@/hooks/useSaveLedger';
import { useSystemSheets } from '@/hooks/useSystemSheets';
import type { WrittenBackup } from '@/store/backupFiles';

/**
 * The share sheet does not report a cancellation, so only the user can confirm that the file is
 * saved.
 */
export function BackupReady({ backup }: { backup: WrittenBackup }): ReactElement {
  const { openShareSheet } = useSystemSheets();
  const saveLedger = useSaveLedger();
  const [hasShared, setHasShared] = useState(false);

  const [shareBackup] = useAsyncAction(async () => {
    await openShareSheet(backup.uri, 'backup');
    setHasShared(true);
  }, "Couldn't open the share sheet. Try again.");

  const [confirmSaved] = useAsyncAction(async () => {
    const isSaved = await saveLedger(
      (ledger) => updateSettings(ledger, { lastBackupAt: backup.createdAt }),
      'Backup recorded',
    );
    if (isSaved) navigateBack();
  }, SAVE_FAILURE_MESSAGE);

  return hasShared ? (
    <EmptyState
      icon={FileLock}
      tone="accent"
      title="Did the file save?"
      message={`Cupel can't see where ${backup.fileName} went. Confirm once it is somewhere other than this phone.`}
    >
      <Button label="Yes, it's saved" onPress={confirmSaved} />
      <Button variant="outline" icon={Share} label="Share again" onPress={shareBackup} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={FileLock}
      tone="gain"
      title="Your backup is ready"
      message={`${backup.fileName} is encrypted, and Cupel has checked that it opens. Now save it away from this phone.`}
    >
      <Button icon={Share} label="Share backup" onPress={shareBackup} />
    </EmptyState>
  );
}
