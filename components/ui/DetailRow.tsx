import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextTone } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: TextTone;
}

export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 px-3.5 py-2.5"
    >
      <Text variant="paragraph" tone="muted" className="shrink">
        {label}
      </Text>
      <Text tone={tone} isTabular className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}
