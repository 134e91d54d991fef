import { execFileSync } from 'node:child_process';

describe('calendar dates', () => {
  it.each(['America/Los_Angeles', 'Australia/Sydney', 'Pacific/Kiritimati', 'UTC'])(
    'are the same in %s',
    (timeZone) => {
      const output = execFileSync(
        process.execPath,
        ['--import', 'tsx', require.resolve('./printDateCases.ts')],
        { env: { ...process.env, TZ: timeZone } },
      );

      expect(JSON.parse(output.toString())).toEqual({
        startOfDay: '2025-01-01',
        endOfDay: '2025-01-01',
        pickerRoundTrip: '2025-01-01',
        displayed: '1 Jan 2025',
        yearLabel: '2025',
        afterDaylightSaving: '2025-04-30',
        dayCount: 60,
      });
    },
  );
});
