import { buildSnapshot } from '@/dev/builders';

import { getSnapshotMetalValue, selectSnapshotsInRange } from './history';

describe('selectSnapshotsInRange', () => {
  const snapshots = ['2020-01-01', '2026-01-08', '2026-10-08', '2026-12-31', '2027-01-01'].map(
    (date) => buildSnapshot({ date }),
  );

  it.each([
    ['1W', 1],
    ['1M', 2],
    ['3M', 3],
    ['1Y', 4],
    ['All', 5],
  ] as const)('selects for %s the latest %i', (range, expectedCount) => {
    expect(selectSnapshotsInRange(snapshots, range, '2027-01-08')).toEqual(
      snapshots.slice(-expectedCount),
    );
  });
});

describe('getSnapshotMetalValue', () => {
  it.each([
    ['USD', 250_000],
    ['EUR', null],
  ] as const)("in %s is %p, by that day's rates", (currency, expectedValue) => {
    expect(getSnapshotMetalValue(buildSnapshot({ fx: { USD: 1.25 } }), 'gold', currency)).toBe(
      expectedValue,
    );
  });
});
