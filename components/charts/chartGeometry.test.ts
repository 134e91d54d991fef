import type { TimePoint } from '@/domain/history';
import { addCalendarDays } from '@/utils/dates';

import {
  buildLinePath,
  createChartScales,
  findIsolatedPoints,
  findNearestPoint,
  getDateTicks,
} from './chartGeometry';

function buildPoints(valuesByDay: Record<number, number | null>): TimePoint[] {
  return Object.entries(valuesByDay).map(([day, value]) => ({
    date: addCalendarDays('2026-01-01', Number(day)),
    value,
  }));
}

/** The plot runs from 5 to 105 on both axes. */
function buildChart(points: TimePoint[]) {
  const series = { points, color: 'black', style: 'area' } as const;
  const scales = createChartScales([series], 110, 110);
  return { scales, path: buildLinePath(series, scales) };
}

describe('chart geometry', () => {
  it('joins two days corner to corner', () => {
    expect(buildChart(buildPoints({ 0: 100, 1: 200 })).path).toBe('M5,105L105,5');
  });

  it('centres a flat series', () => {
    expect(buildChart(buildPoints({ 0: 100, 1: 100 })).path).toBe('M5,55L105,55');
  });

  it('spaces missed weeks by time', () => {
    expect(buildChart(buildPoints({ 0: 100, 1: 100, 50: 200 })).path).toBe('M5,105L7,105L105,5');
  });

  it('leaves a gap at an incomplete day', () => {
    expect(buildChart(buildPoints({ 0: 100, 1: 100, 2: null, 3: 200, 4: 200 })).path).toBe(
      'M5,105L30,105M80,5L105,5',
    );
  });

  it('draws each of 3,650 days', () => {
    const { path } = buildChart(buildPoints(Array.from({ length: 3650 }, (_, day) => day)));

    expect(path.match(/[ML][\d.]+,[\d.]+/g)).toHaveLength(3650);
  });

  it('finds a day between two gaps', () => {
    expect(findIsolatedPoints(buildPoints({ 0: null, 1: 7, 2: null }))).toEqual([
      { date: '2026-01-02', value: 7 },
    ]);
  });

  it('scrubs to the nearest recorded day', () => {
    const points = buildPoints({ 0: 1, 10: 2, 100: 3 });

    expect(findNearestPoint(points, buildChart(points).scales, 40).value).toBe(2);
  });

  it('labels two days once each', () => {
    expect(getDateTicks(buildPoints({ 0: 1, 1: 2 }))).toEqual(['2026-01-01', '2026-01-02']);
  });
});
