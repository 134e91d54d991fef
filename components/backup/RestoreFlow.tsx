import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FilePickerArea } from '@/components/ui/FilePickerArea';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useServices } from '@/hooks/useServices';
import { decryptBackupFile, readBackupFile } from '@/store/backupFiles';
import type { Ledger } from '@/types/ledger';

import { RestoreReview } from './RestoreReview';
import { usePassphraseInput } from './usePassphraseInput';

/** Picks, decrypts and reviews a backup. Nothing is stored before the review is confirmed. */
export function RestoreFlow({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { files } = useServices();
  const inputProps = usePassphraseInput();
  const [file, setFile] = useState<{ name: string; bytes: Uint8Array }>();
  const [passphrase, setPassphrase] = useState('');
  const [backupLedger, setBackupLedger] = useState<Ledger>();
  const picking = useProgressTask("Couldn't read that file.");
  const decryption = useProgressTask("Couldn't open the backup. Close other apps, then try again.");

  async function pickBackup(): Promise<void> {
    if (picking.progress !== null) return;
    await picking.runTask(async () => {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      setFile({ name: pickedFile.name, bytes: await readBackupFile(pickedFile) });
      decryption.cancelTask();
    });
  }

  async function openBackup(bytes: Uint8Array): Promise<void> {
    setBackupLedger(
      await decryption.runTask((reportProgress) =>
        decryptBackupFile(bytes, passphrase, reportProgress),
      ),
    );
  }

  if (backupLedger) {
    return (
      <RestoreReview
        backupLedger={backupLedger}
        onRestored={onRestored}
        onCancel={() => setBackupLedger(undefined)}
      />
    );
  }
  if (decryption.progress !== null) {
    return (
      <ProgressCard
        title="Opening the backup"
        message="Nothing changes until you have seen what it holds."
        fraction={decryption.progress}
        onCancel={decryption.cancelTask}
      />
    );
  }
  return (
    <>
      {picking.errorMessage !== undefined && <Banner tone="loss" message={picking.errorMessage} />}
      {file ? (
        <>
          <Card>
            <ListRow
              leading={<RoundIcon icon={FileLock} tone="accent" />}
              title={file.name}
              trailing={
                <Text variant="label" tone="link">
                  Change
                </Text>
              }
              onPress={pickBackup}
            />
          </Card>
          <TextField
            label="Passphrase"
            value={passphrase}
            onChangeText={setPassphrase}
            error={decryption.errorMessage}
            {...inputProps}
          />
          <Button
            label="Open backup"
            isDisabled={passphrase === ''}
            onPress={() => openBackup(file.bytes)}
          />
        </>
      ) : (
        <FilePickerArea
          icon={FileLock}
          title="Choose a backup file"
          message="Its name ends in .cupel"
          onPress={pickBackup}
        />
      )}
    </>
  );
}
