import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Note } from './Note';
import { Text, type TextTone } from './Text';

export interface Stat {
  label: string;
  value: string;
  tone?: TextTone;
}

/** The row of labelled figures at the foot of a `HeadlineCard`. */
export function HeadlineStats({
  stats,
  hasDivider = true,
}: {
  stats: Stat[];
  hasDivider?: boolean;
}): ReactElement {
  return (
    <View
      className={`mt-3 flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-border ${hasDivider ? 'border-t pt-3' : ''}`}
    >
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible className="shrink">
          <Note>{label}</Note>
          <Text variant="label" tone={tone} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
