import { MAX_HOLDING_COUNT } from '@/constants/limits';
import type { Ledger, LedgerRecords } from '@/types/ledger';
import { getCalendarDate } from '@/utils/dates';
import { UserFacingError } from '@/utils/errors';

import { chooseColumns } from './columnChoices';
import type { Mapping } from './fields';
import { createQuestionLog, type Answers, type Question } from './questions';
import { createRowHasher } from './rowHashes';
import { readRecords } from './rows/records';
import { createRowCheck } from './rows/rowCheck';
import { readText, type TableContext } from './rows/rowReader';
import { SkippedRowError } from './sheet';
import type { Table } from './table';

const PROGRESS_ROW_INTERVAL = 500;

export interface OmittedRow {
  lineNumber: number;
  name: string | undefined;
  reason: string;
}

export interface Proposal {
  /** The mapping with which the rows were read. */
  mapping: Mapping;
  /** Every question that the table raises, answered or not. */
  questions: Question[];
  /**
   * False while a question is unanswered. The lists below are then empty, so no guess can be saved.
   */
  isComplete: boolean;
  records: LedgerRecords;
  duplicateRows: OmittedRow[];
  skippedRows: OmittedRow[];
}

export interface ProposalOptions {
  /** The mapping that the user confirmed. Without one, the headers decide and doubts are raised. */
  mapping?: Mapping;
  answers: Answers;
  /** The ledger to which the records would be added. */
  ledger: Ledger;
  now: Date;
  createId: () => string;
  /** Awaited between batches of rows, so that the caller can render or cancel. */
  onProgress?: (fraction: number) => Promise<void>;
}

type RowLists = Pick<Proposal, 'records' | 'duplicateRows' | 'skippedRows'>;

function createEmptyLists(): RowLists {
  return {
    records: { holdings: [], purchases: [], disposals: [] },
    duplicateRows: [],
    skippedRows: [],
  };
}

async function readRows(
  context: TableContext,
  { mapping, ledger, now, createId, onProgress }: ProposalOptions,
): Promise<RowLists> {
  const { table } = context;
  const createdAt = now.toISOString();
  const knownKeys = new Set(ledger.holdings.flatMap(({ id, importHash = id }) => [id, importHash]));
  const hashRow = createRowHasher(table);
  const checkRow = createRowCheck(context, mapping !== undefined || table.format !== undefined);
  const { records, duplicateRows, skippedRows } = createEmptyLists();

  for (const [index, sheetRow] of table.rows.entries()) {
    if (index % PROGRESS_ROW_INTERVAL === 0) await onProgress?.(index / table.rows.length);
    const { cells, section, lineNumber } = sheetRow;
    const row = { cells, section, context };
    const importHash = hashRow(sheetRow);
    if (knownKeys.has(importHash) || knownKeys.has(readText(row, 'holdingId') ?? '')) {
      duplicateRows.push({
        lineNumber,
        name: readText(row, 'name'),
        reason: 'It is already in your ledger.',
      });
      continue;
    }
    try {
      checkRow(cells);
      const { holding, purchase, disposal } = readRecords(row, {
        id: createId(),
        importHash,
        createdAt,
      });
      records.holdings.push(holding);
      if (purchase) records.purchases.push(purchase);
      if (disposal) records.disposals.push(disposal);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      skippedRows.push({ lineNumber, name: readText(row, 'name'), reason: error.message });
    }
  }

  return { records, duplicateRows, skippedRows };
}

/** Reads `table` into records that could be added to the ledger. It stores nothing. */
export async function proposeImport(table: Table, options: ProposalOptions): Promise<Proposal> {
  const { answers, ledger, now } = options;
  const { getAnswer, listQuestions, isComplete } = createQuestionLog(
    answers,
    table.format?.answers,
  );
  const mapping =
    options.mapping ?? (table.format ? table.defaultMapping : chooseColumns(table, getAnswer));
  const context: TableContext = {
    table,
    mapping,
    getAnswer,
    today: getCalendarDate(now),
    displayCurrency: ledger.settings.currency,
    formatsByField: new Map(),
  };

  // The rows' own questions depend on the columns, so they wait until those are chosen.
  const lists = isComplete() ? await readRows(context, options) : createEmptyLists();
  if (!isComplete()) {
    return { mapping, questions: listQuestions(), isComplete: false, ...createEmptyLists() };
  }
  if (ledger.holdings.length + lists.records.holdings.length > MAX_HOLDING_COUNT) {
    throw new UserFacingError(
      'These rows would take your ledger past its limit of 20,000 holdings.',
    );
  }
  return { mapping, questions: listQuestions(), isComplete: true, ...lists };
}
