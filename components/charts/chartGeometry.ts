import { bisector, extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

import type { TimePoint } from '@/domain/history';
import type { CalendarDate } from '@/types/primitives';
import { addCalendarDays, getDayNumber } from '@/utils/dates';

/** Keeps dots and line caps inside the drawing. */
const PLOT_PADDING = 5;
/** The value axis spans at least this fraction of its maximum, so a flat series is centred. */
const MIN_RELATIVE_SPAN = 0.02;
const DATE_TICK_COUNT = 3;

export interface ChartSeries {
  /** In date order. The first series of a chart has at least two known values. */
  points: TimePoint[];
  color: string;
  style: 'area' | 'sparkline' | 'steps';
  /** Points that are marked with a dot. */
  markers?: TimePoint[];
}

export interface ChartScales {
  /** From a day number, so that the spacing is true to time. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export function createChartScales(
  series: ChartSeries[],
  width: number,
  height: number,
): ChartScales {
  const [{ points }] = series;
  const [minimum = 0, maximum = 0] = extent(
    series.flatMap((member) => member.points),
    ({ value }) => value,
  );
  const minimumSpan = maximum === 0 ? 2 : maximum * MIN_RELATIVE_SPAN;
  const margin = Math.max(0, minimumSpan - (maximum - minimum)) / 2;
  return {
    x: scaleLinear(
      [getDayNumber(points[0].date), getDayNumber(points[points.length - 1].date)],
      [PLOT_PADDING, width - PLOT_PADDING],
    ),
    y: scaleLinear(
      [Math.max(0, minimum - margin), maximum + margin],
      [height - PLOT_PADDING, PLOT_PADDING],
    ),
  };
}

function isKnown(point: TimePoint | undefined): boolean {
  return point !== undefined && point.value !== null;
}

export function getPointX({ date }: Pick<TimePoint, 'date'>, { x }: ChartScales): number {
  return x(getDayNumber(date));
}

export function buildLinePath({ points, style }: ChartSeries, scales: ChartScales): string {
  const generator = line<TimePoint>(
    (point) => getPointX(point, scales),
    ({ value }) => scales.y(value ?? 0),
  );
  return (
    generator.defined(isKnown).curve(style === 'steps' ? curveStepAfter : curveLinear)(points) ?? ''
  );
}

export function buildAreaPath(
  { points }: ChartSeries,
  scales: ChartScales,
  height: number,
): string {
  const generator = area<TimePoint>(
    (point) => getPointX(point, scales),
    height,
    ({ value }) => scales.y(value ?? 0),
  );
  return generator.defined(isKnown)(points) ?? '';
}

/** Returns one path with a circle at each known point, since a chart can have thousands. */
export function buildDotsPath(points: TimePoint[], scales: ChartScales, radius: number): string {
  const circle = `m${-radius},0a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
  return points
    .filter(isKnown)
    .map(
      (point) =>
        `M${getPointX(point, scales).toFixed(1)},${scales.y(point.value ?? 0).toFixed(1)}${circle}`,
    )
    .join('');
}

/** Returns the known points between two gaps, which a line cannot show. */
export function findIsolatedPoints(points: TimePoint[]): TimePoint[] {
  return points.filter(
    (point, index) => isKnown(point) && !isKnown(points[index - 1]) && !isKnown(points[index + 1]),
  );
}

export function findNearestPoint(
  points: TimePoint[],
  scales: ChartScales,
  offsetX: number,
): TimePoint {
  return points[
    bisector(({ date }: TimePoint) => getDayNumber(date)).center(points, scales.x.invert(offsetX))
  ];
}

/** Returns distinct, evenly spaced dates from the first point to the last. */
export function getDateTicks(points: TimePoint[]): CalendarDate[] {
  const dayCount = getDayNumber(points[points.length - 1].date) - getDayNumber(points[0].date);
  const offsets = Array.from({ length: DATE_TICK_COUNT }, (_, index) =>
    Math.round((dayCount * index) / (DATE_TICK_COUNT - 1)),
  );
  return [...new Set(offsets)].map((offset) => addCalendarDays(points[0].date, offset));
}
