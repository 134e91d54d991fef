import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const BACKGROUND_CLASSES = {
  warning: 'bg-warning-surface',
  loss: 'bg-loss-surface',
  link: 'bg-tinted',
};

interface BannerProps {
  message: string;
  tone?: keyof typeof BACKGROUND_CLASSES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control px-3 ${BACKGROUND_CLASSES[tone]}`}
    >
      <Icon icon={icon} color={tone} size={16} />
      <Text variant="paragraph" tone={tone} aria-live="polite" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-end justify-center active:opacity-60"
        >
          <Text variant="label" tone={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
