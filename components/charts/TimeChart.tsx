import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AXIS_SIZE, ChartAxes } from './ChartAxes';
import { createChartScales, type ChartSeries } from './chartGeometry';
import { ChartScrubber } from './ChartScrubber';
import { SeriesPaths } from './SeriesPaths';

export interface TimeChartProps {
  /** The first series sets the date range, and is the one that is scrubbed. */
  series: ChartSeries[];
  height: number;
  /** When given, the chart can be scrubbed. */
  formatValue?: (value: number) => string;
  /** When given, the chart has labelled axes. */
  formatTick?: (value: number) => string;
}

export function TimeChart({
  series,
  height,
  formatValue,
  formatTick,
}: TimeChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plotWidth = formatTick ? width - AXIS_SIZE.width : width;
  const plotHeight = formatTick ? height - AXIS_SIZE.height : height;
  const scales = useMemo(
    () => createChartScales(series, plotWidth, plotHeight),
    [series, plotWidth, plotHeight],
  );
  const [{ points }] = series;

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {formatTick && (
            <ChartAxes
              points={points}
              scales={scales}
              plotWidth={plotWidth}
              plotHeight={plotHeight}
              formatTick={formatTick}
            />
          )}
          {series.map((member) => (
            <SeriesPaths key={member.style} series={member} scales={scales} height={plotHeight} />
          ))}
        </Svg>
      )}
      {formatValue && (
        <ChartScrubber
          points={points}
          scales={scales}
          plotHeight={plotHeight}
          formatValue={formatValue}
        />
      )}
    </View>
  );
}
