import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';

interface ChartMessageProps {
  icon: LucideIcon;
  message: string;
  height: number;
}

/** Takes the space of a chart that cannot be drawn. */
export function ChartMessage({ icon, message, height }: ChartMessageProps): ReactElement {
  return (
    <View className="items-center justify-center gap-1.5 px-4" style={{ minHeight: height }}>
      <Icon icon={icon} color="muted" />
      <Note className="text-center">{message}</Note>
    </View>
  );
}
