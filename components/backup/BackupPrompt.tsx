import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { isBackupOverdue } from '@/domain/reminders';
import { useLedger } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';

import { describeBackupAge } from './describeBackupAge';

export function BackupPrompt(): ReactElement | null {
  const { holdings, settings } = useLedger();
  const now = useNow();
  if (holdings.length === 0 || !isBackupOverdue(settings.lastBackupAt, now)) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <Note>{describeBackupAge(settings.lastBackupAt, now)}.</Note>
      <Button
        variant="link"
        label="Back up now"
        onPress={() => router.navigate('/settings/backup')}
      />
    </View>
  );
}
