import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { BackupBanner } from '@/components/settings/BackupBanner';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { LockSettings } from '@/components/settings/LockSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { DISCLAIMER } from '@/constants/brand';
import { navigateToPortfolio } from '@/hooks/navigation';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useServices } from '@/hooks/useServices';

export default function SettingsRoute(): ReactElement {
  const { appVersion } = useServices();
  const deleteAllData = useDeleteAllData(navigateToPortfolio);
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <BackupBanner />
      <DisplaySettings />
      <LockSettings />
      <ReminderSettings />
      <Section title="Your data">
        <RowGroup>
          <LinkRow
            icon={FileDown}
            title="Import a spreadsheet"
            onPress={() => router.navigate('/settings/import')}
          />
          <LinkRow
            icon={FileUp}
            title="Export CSV"
            onPress={() => router.navigate('/settings/export')}
          />
          <LinkRow
            icon={ShieldCheck}
            title="Privacy policy"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            leading={<RoundIcon icon={Trash} tone="loss" />}
            title="Delete all data"
            titleTone="loss"
            onPress={deleteAllData}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <Note>{DISCLAIMER} Cupel keeps a record and gives no advice.</Note>
        <Note>Cupel {appVersion}</Note>
      </Section>
    </Screen>
  );
}
