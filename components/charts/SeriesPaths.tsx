import { memo, useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  findIsolatedPoints,
  type ChartScales,
  type ChartSeries,
} from './chartGeometry';

/** Above this count, dots are drawn smaller so that they do not hide the line. */
const MAX_LARGE_DOT_COUNT = 30;

interface SeriesPathsProps {
  series: ChartSeries;
  scales: ChartScales;
  height: number;
}

/** Memoised, because scrubbing renders the chart on every frame. */
export const SeriesPaths = memo(function SeriesPaths({
  series,
  scales,
  height,
}: SeriesPathsProps): ReactElement {
  const gradientId = useId();
  const { points, color, style, markers = [] } = series;
  const dots = [
    ...markers,
    ...findIsolatedPoints(points),
    ...(style === 'area' ? points.slice(-1) : []),
  ];
  return (
    <>
      {style === 'area' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.35} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={buildAreaPath(series, scales, height)} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={buildLinePath(series, scales)}
        fill="none"
        stroke={color}
        strokeWidth={style === 'area' ? 2 : 1.5}
        strokeLinejoin="round"
        strokeDasharray={style === 'steps' ? [4, 3] : undefined}
      />
      {dots.length > 0 && (
        <Path
          d={buildDotsPath(
            dots,
            scales,
            style === 'sparkline' || dots.length > MAX_LARGE_DOT_COUNT ? 1.5 : 3.5,
          )}
          fill={color}
        />
      )}
    </>
  );
});
