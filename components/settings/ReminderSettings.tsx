import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useLedger';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, '0')}:00`,
}));

export function ReminderSettings(): ReactElement {
  const { notifications } = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { problem, setReminderEnabled, reconcileReminders } = useStore(useStores().reminders);
  const [saveReminder] = useAsyncAction(
    setReminderEnabled,
    "Couldn't change the reminder. Try again.",
  );
  return (
    <Section title="Reminders">
      <RowGroup>
        <ToggleRow
          icon={Bell}
          title="Backup reminder"
          subtitle="After two weeks without one"
          isOn={settings.backupReminder}
          onChange={(isOn) => saveReminder('backupReminder', isOn)}
        />
        <ToggleRow
          icon={Clock}
          title="Daily reminder"
          subtitle="To check spot"
          isOn={settings.dailyReminder}
          onChange={(isOn) => saveReminder('dailyReminder', isOn)}
        />
        {settings.dailyReminder && (
          <SelectRow
            icon={AlarmClock}
            label="Remind me at"
            options={HOUR_OPTIONS}
            value={settings.dailyHour}
            onChange={(dailyHour) => saveSettings({ dailyHour })}
          />
        )}
      </RowGroup>
      {problem === 'permissionDenied' && (
        <Banner
          icon={BellOff}
          message="Notifications are off for Cupel"
          action={{ label: 'Open settings', onPress: notifications.openSystemSettings }}
        />
      )}
      {problem === 'schedulingFailed' && (
        <Banner
          message="Couldn't schedule reminders"
          action={{ label: 'Retry', onPress: reconcileReminders }}
        />
      )}
    </Section>
  );
}
