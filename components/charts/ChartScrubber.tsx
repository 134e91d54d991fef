import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import type { TimePoint } from '@/domain/history';
import { formatDate } from '@/utils/dates';

import { findNearestPoint, getPointX, type ChartScales } from './chartGeometry';

/** A drag scrubs after this much horizontal travel, and scrolls after this much vertical travel. */
const GESTURE_THRESHOLD: [number, number] = [-8, 8];

interface ChartScrubberProps {
  points: TimePoint[];
  scales: ChartScales;
  plotHeight: number;
  formatValue: (value: number) => string;
}

/** Covers a chart, and displays the date and value of the point under the finger. */
export function ChartScrubber({
  points,
  scales,
  plotHeight,
  formatValue,
}: ChartScrubberProps): ReactElement {
  const [point, setPoint] = useState<TimePoint | null>(null);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(GESTURE_THRESHOLD)
        .failOffsetY(GESTURE_THRESHOLD)
        .onUpdate(({ x }) => setPoint(findNearestPoint(points, scales, x)))
        .onFinalize(() => setPoint(null)),
    [points, scales],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        {point && (
          <>
            <View
              className="absolute w-px items-center bg-muted"
              style={{ left: getPointX(point, scales), height: plotHeight }}
            >
              {point.value !== null && (
                <View
                  className="-mt-[5px] h-2.5 w-2.5 rounded-full bg-foreground"
                  style={{ top: scales.y(point.value) }}
                />
              )}
            </View>
            <View className="-mt-3 self-center rounded-full bg-primary px-3 py-1">
              <Text variant="caption" tone="onPrimary" isTabular>
                {formatDate(point.date)} ·{' '}
                {point.value === null ? 'Incomplete' : formatValue(point.value)}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
