import { MAX_HOLDING_COUNT } from '@/constants/limits';
import type { Ledger, LedgerRecords } from '@/types/ledger';
import { getCalendarDate } from '@/utils/dates';
import { UserFacingError } from '@/utils/errors';

import type { Mapping } from './fields';
import { getHeaderIndex } from './formats';
import { createQuestionLog, isAnswered, type Answers, type Question } from './questions';
import { createRowHasher } from './rowHashes';
import { readRecords } from './rows/records';
import { readText, type TableContext } from './rows/rowReader';
import { SkippedRowError, type Cell } from './sheet';
import type { Table } from './table';

const PROGRESS_ROW_INTERVAL = 500;

export interface OmittedRow {
  lineNumber: number;
  name: string | undefined;
  reason: string;
}

export interface Proposal {
  /** Every question that the table raises, answered or not. */
  questions: Question[];
  /** False while a question is unanswered. The lists below are then empty, so no guess can be saved. */
  isComplete: boolean;
  records: LedgerRecords;
  duplicateRows: OmittedRow[];
  skippedRows: OmittedRow[];
}

export interface ProposalOptions {
  mapping: Mapping;
  answers: Answers;
  /** The ledger to which the records would be added. */
  ledger: Ledger;
  now: Date;
  createId: () => string;
  /** Awaited between batches of rows, so that the caller can render or cancel. */
  onProgress?: (fraction: number) => Promise<void>;
}

function createEmptyLists(): Omit<Proposal, 'questions' | 'isComplete'> {
  return {
    records: { holdings: [], purchases: [], disposals: [] },
    duplicateRows: [],
    skippedRows: [],
  };
}

/** Returns a function that skips a row whose cells are misaligned or that its format excludes. */
function createRowCheck({ format, columns, expectedCellCount }: Table): (cells: Cell[]) => void {
  const rule = format?.skipRule;
  const columnIndex = rule
    ? getHeaderIndex(
        columns.map(({ header }) => header),
        rule.header,
      )
    : -1;
  return (cells) => {
    if (cells.length > expectedCellCount)
      throw new SkippedRowError(
        'It has more cells than there are columns. Look for a comma in a number or a name.',
      );
    const reason = rule?.reasonsByText.get(String(cells[columnIndex]).toLowerCase());
    if (reason) throw new SkippedRowError(reason);
  };
}

/** Reads `table` into records that could be added to the ledger. It stores nothing. */
export async function proposeImport(
  table: Table,
  { mapping, answers, ledger, now, createId, onProgress }: ProposalOptions,
): Promise<Proposal> {
  const { getAnswer, questionsById } = createQuestionLog(answers, table.format?.answers);
  const context: TableContext = {
    table,
    mapping,
    getAnswer,
    today: getCalendarDate(now),
    displayCurrency: ledger.settings.currency,
    formatsByField: new Map(),
  };
  const createdAt = now.toISOString();
  const knownKeys = new Set(ledger.holdings.flatMap(({ id, importHash = id }) => [id, importHash]));
  const hashRow = createRowHasher(table);
  const checkRow = createRowCheck(table);
  const { records, duplicateRows, skippedRows } = createEmptyLists();

  for (const [index, sheetRow] of table.rows.entries()) {
    if (index % PROGRESS_ROW_INTERVAL === 0) await onProgress?.(index / table.rows.length);
    const { cells, lineNumber } = sheetRow;
    const row = { cells, context };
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
        updatedAt: createdAt,
      });
      records.holdings.push(holding);
      if (purchase) records.purchases.push(purchase);
      if (disposal) records.disposals.push(disposal);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      skippedRows.push({ lineNumber, name: readText(row, 'name'), reason: error.message });
    }
  }

  const questions = [...questionsById.values()];
  if (!questions.every((question) => isAnswered(question, answers)))
    return { questions, isComplete: false, ...createEmptyLists() };
  if (ledger.holdings.length + records.holdings.length > MAX_HOLDING_COUNT) {
    throw new UserFacingError(
      'These rows would take your ledger past its limit of 20,000 holdings.',
    );
  }
  return { questions, isComplete: true, records, duplicateRows, skippedRows };
}
