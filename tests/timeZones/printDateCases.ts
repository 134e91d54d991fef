// Run by timeZones.test.ts in a child process, because a process cannot change its time zone
// under Jest.
import { getYearLabel } from '@/domain/disposalLog';
import {
  addCalendarDays,
  formatDate,
  getCalendarDate,
  getDayNumber,
  parseCalendarDate,
} from '@/utils/dates';

console.log(
  JSON.stringify({
    startOfDay: getCalendarDate(new Date(2025, 0, 1, 0, 1)),
    endOfDay: getCalendarDate(new Date(2025, 0, 1, 23, 59)),
    pickerRoundTrip: getCalendarDate(parseCalendarDate('2025-01-01')),
    displayed: formatDate('2025-01-01'),
    yearLabel: getYearLabel('2025-01-01', '01-01'),
    afterDaylightSaving: addCalendarDays('2025-03-01', 60),
    dayCount: getDayNumber('2025-04-30') - getDayNumber('2025-03-01'),
  }),
);
