import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

const RING_WIDTH = 22;
const GAP_RADIANS = 0.03;

interface Slice {
  value: number;
  color: string;
}

/** Draws an empty ring when no slice has a value. */
export function DonutChart({ slices, size }: { slices: Slice[]; size: number }): ReactElement {
  const palette = usePalette();
  const radius = size / 2;
  const arcs = pie<Slice>()
    .value(({ value }) => value)
    .sort(null)
    .padAngle(GAP_RADIANS)(slices.filter(({ value }) => value > 0));
  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {arcs.length === 0 && (
        <Circle
          r={radius - RING_WIDTH / 2}
          fill="none"
          stroke={palette.subtle}
          strokeWidth={RING_WIDTH}
        />
      )}
      {arcs.map((angles) => (
        <Path
          key={angles.index}
          d={arc()({ ...angles, innerRadius: radius - RING_WIDTH, outerRadius: radius }) ?? ''}
          fill={angles.data.color}
        />
      ))}
    </Svg>
  );
}
