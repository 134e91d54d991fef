import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { METAL_SYMBOLS, type Metal } from '@/constants/metals';
import type { PieceForm } from '@/constants/pieces';
import { FONT_FAMILIES, METAL_COLORS } from '@/constants/theme';

interface ShapeProps {
  form: PieceForm;
  fill: string;
  engravingColor: string;
}

function PieceShape({ form, fill, engravingColor }: ShapeProps): ReactElement {
  const engraving = { fill: 'none', stroke: engravingColor, strokeOpacity: 0.35, strokeWidth: 0.8 };
  switch (form) {
    case 'coin':
    case 'round':
      return (
        <>
          <Circle cx={24} cy={24} r={23} fill={fill} />
          <Circle
            cx={24}
            cy={24}
            r={19}
            {...engraving}
            strokeDasharray={form === 'coin' ? [1, 1.5] : [120, 0]}
          />
        </>
      );
    case 'bar':
      return (
        <>
          <Rect x={8} y={2} width={32} height={44} rx={5} fill={fill} />
          <Rect x={11.5} y={5.5} width={25} height={37} rx={3} {...engraving} />
        </>
      );
    case 'jewellery':
      return (
        <>
          <Circle cx={24} cy={30} r={14} fill="none" stroke={fill} strokeWidth={6} />
          <Path
            d="M19 2h10l4 5-9 9-9-9z"
            fill={METAL_COLORS.platinum.highlight}
            stroke={METAL_COLORS.platinum.base}
            strokeLinejoin="round"
          />
        </>
      );
    case 'scrap':
      return <Path d="M15 6l13-2 7 7 9 5 1 14-7 5-3 9-16-1-5-5-10-4-1-13 8-6z" fill={fill} />;
    case 'other':
      return <Path d="M24 1l20 11.5v23L24 47 4 35.5v-23z" fill={fill} />;
  }
}

interface PieceIconProps {
  metal: Metal;
  form?: PieceForm;
  size?: number;
}

export function PieceIcon({ metal, form = 'coin', size = 36 }: PieceIconProps): ReactElement {
  const gradientId = useId();
  const { highlight, base, lettering } = METAL_COLORS[metal];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={1} stopColor={base} />
          </LinearGradient>
        </Defs>
        <PieceShape form={form} fill={`url(#${gradientId})`} engravingColor={lettering} />
        {form !== 'jewellery' && (
          <SvgText
            x={24}
            y={29}
            textAnchor="middle"
            fontSize={14}
            fontFamily={FONT_FAMILIES.bold}
            fill={lettering}
          >
            {METAL_SYMBOLS[metal]}
          </SvgText>
        )}
      </Svg>
    </View>
  );
}
