import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { METHOD_PRESENTATIONS } from '@/components/lock/authenticationMethods';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLock } from '@/hooks/useLock';

const RELOCK_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 30, label: 'After 30 seconds' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
  { value: 900, label: 'After 15 minutes' },
];

export function LockSettings(): ReactElement {
  const { settings, method, updateLockSettings } = useLock();
  const [saveSettings] = useAsyncAction(updateLockSettings, "Couldn't change the lock. Try again.");
  const { icon, settingLabel } = METHOD_PRESENTATIONS[method];
  return (
    <Section title="Lock">
      <RowGroup>
        <ToggleRow
          icon={icon}
          title={settingLabel}
          subtitle={method === 'none' ? 'Needs a passcode on this phone' : undefined}
          isOn={settings.lockEnabled}
          onChange={(lockEnabled) => saveSettings({ lockEnabled })}
        />
        {settings.lockEnabled && (
          <SelectRow
            icon={Timer}
            label="Re-lock"
            options={RELOCK_OPTIONS}
            value={settings.relockSeconds}
            onChange={(relockSeconds) => saveSettings({ relockSeconds })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
