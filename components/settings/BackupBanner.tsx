import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeBackupAge } from '@/components/backup/describeBackupAge';
import { GreenSurface } from '@/components/ui/GreenSurface';
import { ListRow } from '@/components/ui/ListRow';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { useSettings } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';

export function BackupBanner(): ReactElement {
  const backupAge = describeBackupAge(useSettings().lastBackupAt, useNow());
  return (
    <View className="rounded-card bg-headline">
      <GreenSurface className="py-1.5">
        <ListRow
          title="Backup and restore"
          titleTone="link"
          subtitle={backupAge}
          leading={<RoundIcon icon={Archive} tone="accent" size={48} />}
          hasChevron
          onPress={() => router.navigate('/settings/backup')}
        />
      </GreenSurface>
    </View>
  );
}
