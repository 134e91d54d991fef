import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { RoundIcon, type RoundIconTone } from './RoundIcon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: RoundIconTone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <RoundIcon icon={icon} tone={tone} size={40} />
    </Pressable>
  );
}
