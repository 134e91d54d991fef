import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_PATH } from '@/constants/brand';
import { BRAND_COLORS } from '@/constants/theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={BRAND_MARK_PATH} fill={BRAND_COLORS.champagne} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
