import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { InputProps } from '@/components/ui/Input';
import { useCloseOnLock } from '@/hooks/useLock';

/** Returns the props that make an input a passphrase field with a show button. */
export function usePassphraseInput(): Partial<InputProps> {
  const [isVisible, setIsVisible] = useState(false);
  useCloseOnLock(() => setIsVisible(false));
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    spellCheck: false,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        tone="plain"
        label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
