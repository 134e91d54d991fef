import EyeOff from 'lucide-react-native/icons/eye-off';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/hooks/navigation';
import { useSettings } from '@/hooks/useLedger';
import { useSaveSettings } from '@/hooks/useSaveLedger';

/**
 * Withholds a form filled with stored values, which cannot be masked, until stealth mode is off.
 */
export function StealthGate({ children }: PropsWithChildren): ReactNode {
  const saveSettings = useSaveSettings();
  if (!useSettings().stealth) return children;
  return (
    <Screen>
      <EmptyState
        icon={EyeOff}
        tone="accent"
        title="Leave stealth mode?"
        message="This form shows the details that stealth mode hides."
      >
        <Button label="Leave stealth mode" onPress={() => saveSettings({ stealth: false })} />
        <Button variant="outline" label="Stay hidden" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
