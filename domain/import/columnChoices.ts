import { findCurrencyCandidates } from './cells/currency';
import { findMatchingColumns } from './columns';
import type { MappableField, Mapping } from './fields';
import type { QuestionLog } from './questions';
import type { Table } from './table';

const PROMPTS = {
  quantity: 'Which column is the number of pieces?',
  grossWeight: 'Which column is the weight?',
  price: 'Which column is what you paid?',
} satisfies Partial<Record<MappableField, string>>;
type ChosenField = keyof typeof PROMPTS;

/** True if an unrecognised column holds the kind of values that `field` has. */
function resemblesField(
  { columns, rows }: Table,
  columnIndex: number,
  field: ChosenField,
): boolean {
  const { header, currencies, basis, unit } = columns[columnIndex];
  const texts = rows.map(({ cells }) => String(cells[columnIndex] ?? '')).filter(Boolean);
  if (texts.length === 0 || unit || /value|worth|melt|gain|premium|wert|%/i.test(header)) {
    return false;
  }
  if (field === 'price') {
    return basis !== undefined || currencies !== undefined || texts.some(findCurrencyCandidates);
  }
  return field === 'quantity' && texts.every((text) => /^\d{1,3}$/.test(text));
}

function listCandidates(table: Table, field: ChosenField): number[] {
  const { columns, defaultMapping } = table;
  if (defaultMapping[field] === undefined) {
    const mappedIndexes = Object.values(defaultMapping);
    return [...columns.keys()].filter(
      (index) => !mappedIndexes.includes(index) && resemblesField(table, index, field),
    );
  }
  // Columns that each state their unit or basis give one figure in several ways, so any of
  // them serves.
  const indexes = findMatchingColumns(columns, field);
  const areEquivalent =
    indexes.every((index) => columns[index].unit) || indexes.every((index) => columns[index].basis);
  return new Set(indexes.map((index) => columns[index].header)).size > 1 && !areEquivalent
    ? indexes
    : [];
}

/**
 * Returns the default mapping, after asking about each figure whose column the headers leave in
 * doubt.
 */
export function chooseColumns(table: Table, getAnswer: QuestionLog['getAnswer']): Mapping {
  const mapping = { ...table.defaultMapping };
  for (const field of Object.keys(PROMPTS) as ChosenField[]) {
    const indexes = listCandidates(table, field);
    if (indexes.length === 0) continue;
    const answer = getAnswer(`${field}Column`, table.columns[indexes[0]].header, () => ({
      prompt: PROMPTS[field],
      options: [
        ...indexes.map((index) => ({
          value: String(index + 1),
          label: table.columns[index].header || `Column ${index + 1}`,
        })),
        { value: 'none', label: 'None of them' },
      ],
    }));
    mapping[field] = answer === 'none' ? undefined : Number(answer) - 1;
  }
  return mapping;
}
