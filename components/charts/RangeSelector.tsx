import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TIME_RANGES, type TimeRange } from '@/domain/history';

const RANGE_NAMES: Record<TimeRange, string> = {
  '1W': '1 week',
  '1M': '1 month',
  '3M': '3 months',
  '1Y': '1 year',
  All: 'All time',
};

export function RangeSelector({
  value,
  onChange,
}: {
  value: TimeRange;
  onChange: (range: TimeRange) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Chart range" className="-mx-2 -mb-2 flex-row">
      {TIME_RANGES.map((range) => (
        <Pressable
          key={range}
          role="radio"
          aria-label={RANGE_NAMES[range]}
          aria-checked={range === value}
          onPress={() => onChange(range)}
          className="min-h-11 flex-1 items-center justify-center active:opacity-60"
        >
          {range === value && (
            <View className="absolute inset-x-1.5 inset-y-2 rounded-full bg-subtle" />
          )}
          <Text
            variant="caption"
            tone={range === value ? 'link' : 'muted'}
            maxFontSizeMultiplier={1.5}
          >
            {range}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
