import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { passphraseFormSchema } from '@/domain/forms/passphraseForm';
import { useLedger } from '@/hooks/useLedger';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useServices } from '@/hooks/useServices';
import { writeBackupFile, type WrittenBackup } from '@/store/backupFiles';

import { usePassphraseInput } from './usePassphraseInput';

export function PassphraseForm({
  onWritten,
}: {
  onWritten: (backup: WrittenBackup) => void;
}): ReactElement {
  const services = useServices();
  const ledger = useLedger();
  const inputProps = usePassphraseInput();
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(passphraseFormSchema),
  });
  const { progress, errorMessage, runTask, cancelTask } = useProgressTask(
    "Couldn't write the backup. Check that this phone has free space, then try again.",
  );

  const createBackup = handleSubmit(async ({ passphrase }) => {
    const backup = await runTask((reportProgress) =>
      writeBackupFile(services, ledger, passphrase, reportProgress),
    );
    if (backup) onWritten(backup);
  });

  if (progress !== null) {
    return (
      <ProgressCard
        title="Encrypting your backup"
        message="This is slow on purpose: it makes the passphrase hard to guess. Keep Cupel open."
        fraction={progress}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint="At least 10 characters. Several unrelated words work well."
        {...inputProps}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label="Passphrase again"
        {...inputProps}
      />
      <Banner message="The passphrase can't be recovered. Without it nobody can open this backup, not even you." />
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <Button label="Create backup" onPress={createBackup} />
    </>
  );
}
