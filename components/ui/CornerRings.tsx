import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

const RING_RADII = [34, 52, 72, 94];

export function CornerRings(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={128} height={138}>
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={98}
            cy={40}
            r={radius}
            fill="none"
            stroke={palette.border}
            strokeOpacity={1 - index * 0.2}
          />
        ))}
      </Svg>
    </View>
  );
}
