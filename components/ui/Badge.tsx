import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const BACKGROUND_CLASSES = {
  foreground: 'bg-subtle',
  onAccent: 'bg-accent',
  gain: 'bg-gain-surface',
  loss: 'bg-loss-surface',
  warning: 'bg-warning-surface',
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof BACKGROUND_CLASSES;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'foreground', icon }: BadgeProps): ReactElement {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-xl px-2 py-[3px] ${BACKGROUND_CLASSES[tone]}`}
    >
      {icon && <Icon icon={icon} color={tone} size={12} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
