import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';
import type { TimePoint } from '@/domain/history';
import { usePalette } from '@/hooks/usePalette';
import { formatDate } from '@/utils/dates';

import { getDateTicks, getPointX, type ChartScales } from './chartGeometry';

export const AXIS_SIZE = { width: 50, height: 20 } as const;

const VALUE_TICK_COUNT = 3;
/** A longer span is labelled by month and year. */
const MAX_DAY_LABEL_SPAN = 200;

interface ChartAxesProps {
  points: TimePoint[];
  scales: ChartScales;
  plotWidth: number;
  plotHeight: number;
  formatTick: (value: number) => string;
}

function getTextAnchor(index: number, tickCount: number): 'start' | 'middle' | 'end' {
  if (index === 0) return 'start';
  return index === tickCount - 1 ? 'end' : 'middle';
}

export function ChartAxes({
  points,
  scales,
  plotWidth,
  plotHeight,
  formatTick,
}: ChartAxesProps): ReactElement {
  const palette = usePalette();
  const labelProps = { fill: palette.muted, fontSize: 11, fontFamily: FONT_FAMILIES.regular };
  const [firstDay, lastDay] = scales.x.domain();
  const datePattern = lastDay - firstDay > MAX_DAY_LABEL_SPAN ? 'MMM yyyy' : 'd MMM';
  return (
    <>
      {scales.y.ticks(VALUE_TICK_COUNT).map((tick) => (
        <G key={tick}>
          <Line
            x1={0}
            x2={plotWidth}
            y1={scales.y(tick)}
            y2={scales.y(tick)}
            stroke={palette.border}
          />
          <SvgText
            {...labelProps}
            x={plotWidth + AXIS_SIZE.width}
            y={scales.y(tick) + 4}
            textAnchor="end"
          >
            {formatTick(tick)}
          </SvgText>
        </G>
      ))}
      {getDateTicks(points).map((date, index, dates) => (
        <SvgText
          key={date}
          {...labelProps}
          x={getPointX({ date }, scales)}
          y={plotHeight + AXIS_SIZE.height - 4}
          textAnchor={getTextAnchor(index, dates.length)}
        >
          {formatDate(date, datePattern)}
        </SvgText>
      ))}
    </>
  );
}
