import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { CalendarDate, Timestamp } from '@/types/primitives';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * 60_000;

/** Returns the local calendar date of `instant`. */
export function getCalendarDate(instant: Date | Timestamp): CalendarDate {
  const date = new Date(instant);
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon on `date`, a time that no daylight saving transition skips. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the count of days from 1970-01-01 to `date`, which is the same in every time zone. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Formats `date` with a date-fns `pattern`; by default as "14 Mar 2025". */
export function formatDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseCalendarDate(date), pattern);
}

/** Formats `date` as "7 Jan", with the year if it differs from that of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'd MMM') : formatDate(date);
}

/** Formats `timestamp` as "09:38", or as "7 Jan, 09:38" if it is not on the day of `now`. */
export function formatTimestamp(timestamp: Timestamp, now: Date): string {
  return format(timestamp, isSameDay(timestamp, now) ? 'HH:mm' : 'd MMM, HH:mm');
}

/** Formats `timestamp` as "8 Jan 2027, 09:38". */
export function formatFullTimestamp(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Formats the time between `timestamp` and `now` as "45 min", "2 h" or "3 d". */
export function formatAge(timestamp: Timestamp, now: Date): string {
  const minuteCount = Math.abs(differenceInMinutes(now, timestamp));
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < 2 * MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
}
