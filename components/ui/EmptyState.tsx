import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RoundIcon, type RoundIconTone } from './RoundIcon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: RoundIconTone;
  title: string;
  message: string;
}

/** `children` are the actions that lead on from the state. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-3 py-8">
      <RoundIcon icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="figure" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="paragraph" tone="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
