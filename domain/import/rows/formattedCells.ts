import type { CalendarDate } from '@/types/primitives';
import { formatDate } from '@/utils/dates';

import { parseDateCell, PARTIAL_DATE } from '../cells/date';
import { getUngroupedReading, parseNumberCell } from '../cells/number';
import type { Field } from '../fields';
import type { QuestionKind } from '../questions';
import type { Cell } from '../sheet';
import { getColumn, readCell, rejectCell, type Row } from './rowReader';

/** A type of cell that can be written in two formats. */
interface Ambiguity<Format extends string, Value> {
  kind: QuestionKind;
  formats: [Format, Format];
  descriptions: Record<Format, string>;
  parseReadings: (cell: Cell) => Partial<Record<Format, Value>>;
  formatReading: (value: Value) => string;
  /** True if `cells` cast doubt on a `format` that some of them prove. */
  contradictsFormat?: (format: Format, cells: Cell[]) => boolean;
}

/** Returns the format that the column's unambiguous cells agree on, or null. */
function inferColumnFormat<Format extends string, Value>(
  { context }: Row,
  field: Field,
  { formats, parseReadings, contradictsFormat }: Ambiguity<Format, Value>,
): Format | null {
  const provenFormats = new Set<Format>();
  const columnCells = context.table.rows.flatMap(
    ({ cells }) => readCell({ cells, context }, field) ?? [],
  );
  for (const cell of columnCells) {
    const readings = parseReadings(cell);
    const validFormats = formats.filter((format) => readings[format] !== undefined);
    if (validFormats.length === 1) provenFormats.add(validFormats[0]);
  }
  if (provenFormats.size !== 1) return null;
  const [provenFormat] = provenFormats;
  return contradictsFormat?.(provenFormat, columnCells) ? null : provenFormat;
}

/** Chooses between a cell's readings from the rest of its column, or else by asking. */
function chooseReading<Format extends string, Value>(
  row: Row,
  field: Field,
  readings: Partial<Record<Format, Value>>,
  ambiguity: Ambiguity<Format, Value>,
): Value | undefined {
  const { formats, kind, descriptions, formatReading } = ambiguity;
  const first = readings[formats[0]];
  const second = readings[formats[1]];
  if (first === undefined || second === undefined || first === second) return first ?? second;

  const { formatsByField, getAnswer } = row.context;
  if (!formatsByField.has(field)) {
    formatsByField.set(field, inferColumnFormat(row, field, ambiguity));
  }
  const { header } = getColumn(row, field);
  const format =
    formatsByField.get(field) ??
    getAnswer(kind, header, () => ({
      prompt: `What does “${readCell(row, field)}” under ${header} mean?`,
      options: formats.map((value, index) => ({
        value,
        label: formatReading(index === 0 ? first : second),
        description: descriptions[value],
      })),
    }));
  return format === formats[0] ? first : second;
}

/** Only a column padded to three decimals writes 1 as "1,000". In any other, it may be 1000. */
function hasPossibleThousands(format: 'point' | 'comma', cells: Cell[]): boolean {
  const decimalsPattern = format === 'point' ? /\.(\d+)/ : /,(\d+)/;
  const decimalDigits = cells.map((cell) => decimalsPattern.exec(String(cell))?.[1] ?? '');
  return decimalDigits.includes('000') && decimalDigits.some((digits) => digits.length < 3);
}

const NUMBER_AMBIGUITY: Ambiguity<'point' | 'comma', number> = {
  kind: 'numberFormat',
  formats: ['point', 'comma'],
  descriptions: {
    point: 'This column has decimal points',
    comma: 'This column has decimal commas',
  },
  parseReadings: (cell) => parseNumberCell(cell).readings,
  formatReading: String,
  contradictsFormat: hasPossibleThousands,
};

/** Returns a cell's number with the text around it, or undefined for an empty cell. */
export function readNumber(row: Row, field: Field): { value: number; affix: string } | undefined {
  const cell = readCell(row, field);
  if (cell === undefined) return undefined;
  const { readings, affix } = parseNumberCell(cell);
  const value = row.context.table.format?.hasUngroupedNumbers
    ? getUngroupedReading(readings)
    : chooseReading(row, field, readings, NUMBER_AMBIGUITY);
  if (value === undefined || !Number.isFinite(value)) rejectCell(row, field, "isn't a number");
  if (value < 0) rejectCell(row, field, 'is negative');
  return { value, affix };
}

export function readDate(row: Row, field: Field): CalendarDate | undefined {
  const cell = readCell(row, field);
  if (cell === undefined || PARTIAL_DATE.test(String(cell))) return undefined;
  const { today } = row.context;
  const date = chooseReading<'dayFirst' | 'monthFirst', CalendarDate>(
    row,
    field,
    parseDateCell(cell, today),
    {
      kind: 'dateFormat',
      formats: ['dayFirst', 'monthFirst'],
      descriptions: { dayFirst: 'The day comes first', monthFirst: 'The month comes first' },
      parseReadings: (otherCell) => parseDateCell(otherCell, today),
      formatReading: (reading) => formatDate(reading, 'd MMMM yyyy'),
    },
  );
  if (date === undefined) rejectCell(row, field, "isn't a full date");
  if (date > today) rejectCell(row, field, 'is in the future');
  return date;
}
