import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-64 justify-center py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-accent bg-accent' : 'border-border bg-card'}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="label" tone={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
