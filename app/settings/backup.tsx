import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';

import { BackupReady } from '@/components/backup/BackupReady';
import { describeBackupAge } from '@/components/backup/describeBackupAge';
import { PassphraseForm } from '@/components/backup/PassphraseForm';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';
import type { WrittenBackup } from '@/store/backupFiles';

export default function BackupRoute(): ReactElement {
  const [backup, setBackup] = useState<WrittenBackup>();
  const backupAge = describeBackupAge(useSettings().lastBackupAt, useNow());
  return (
    <Screen>
      <ScreenTitle title="Backup" subtitle={backupAge} />
      {backup ? (
        <BackupReady backup={backup} />
      ) : (
        <>
          <Text variant="paragraph">
            One encrypted file holds your whole ledger. It is the only way to move to a new phone,
            or to recover from a lost one.
          </Text>
          <PassphraseForm onWritten={setBackup} />
          <Card className="mt-3">
            <LinkRow
              icon={ArchiveRestore}
              title="Restore a backup"
              onPress={() => router.navigate('/settings/restore')}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
