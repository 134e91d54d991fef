import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Stat } from './HeadlineStats';
import { Note } from './Note';
import { Text } from './Text';

function FooterStat({ stat, className }: { stat: Stat; className: string }): ReactElement {
  return (
    <View accessible className={className}>
      <Note>{stat.label}</Note>
      <Text variant="figure" tone={stat.tone} isTabular>
        {stat.value}
      </Text>
    </View>
  );
}

/** Two figures that update as a form is filled in. */
export function FooterStats({ start, end }: { start: Stat; end: Stat }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <FooterStat stat={start} className="shrink" />
      <FooterStat stat={end} className="ml-auto shrink items-end" />
    </View>
  );
}
