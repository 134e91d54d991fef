import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '@/types/primitives';
import { addCalendarDays } from '@/utils/dates';

import type { Cell } from '../sheet';

/** The date of a cell under each order. An order under which it is not a date has no entry. */
export type DateReadings = { dayFirst?: CalendarDate; monthFirst?: CalendarDate };

/** A year, or a month and a year. */
export const PARTIAL_DATE = /^([a-zä]{3,9}[ -]|\d\d?[/.])?(19|20)\d\d$/i;

const MAX_CELL_LENGTH = 60;
/** English and German. */
const MONTH_PATTERNS = [
  /jan/,
  /feb/,
  /m[aä]r/,
  /apr/,
  /ma[yi]/,
  /jun/,
  /jul/,
  /aug/,
  /sep/,
  /o[ck]t/,
  /nov/,
  /de[cz]/,
];
const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL = /^\d{5}([.,]\d+)?$/;
const TIME_OF_DAY = /[t\s,]+\d{1,2}:\d{2}.*$/;

/** A two-digit year is the latest such year that is not after the year of `today`. */
function buildDate(
  [yearText, monthText, dayText]: string[],
  today: CalendarDate,
): CalendarDate | undefined {
  if (yearText.length !== 2 && yearText.length !== 4) return undefined;
  const currentYear = Number(today.slice(0, 4));
  const year =
    yearText.length === 2
      ? currentYear - ((currentYear - Number(yearText)) % 100)
      : Number(yearText);
  if (!isExists(year, Number(monthText) - 1, Number(dayText))) return undefined;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function buildUnambiguousReadings(date: CalendarDate | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

export function parseDateCell(cell: Cell, today: CalendarDate): DateReadings {
  const text = String(cell).slice(0, MAX_CELL_LENGTH).toLowerCase().replace(TIME_OF_DAY, '');
  if (EXCEL_SERIAL.test(text)) {
    return buildUnambiguousReadings(addCalendarDays(EXCEL_EPOCH, Number.parseInt(text, 10)));
  }

  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(text));
  if (monthIndex !== -1 && numbers.length === 2) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return buildUnambiguousReadings(buildDate([year, String(monthIndex + 1), day], today));
  }
  if (numbers.length !== 3 || /[a-z]/.test(text)) return {};
  if (first.length === 4) return buildUnambiguousReadings(buildDate(numbers, today));
  return {
    dayFirst: buildDate([third, second, first], today),
    monthFirst: buildDate([third, first, second], today),
  };
}
