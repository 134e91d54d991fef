import { randomUUID } from 'node:crypto';

import { buildLedger, TEST_NOW } from '@/dev/builders';
import { decodeFile } from '@/domain/import/decode';
import { proposeImport } from '@/domain/import/proposal';
import type { Answers } from '@/domain/import/questions';
import { findTables } from '@/domain/import/table';
import { selectPositions } from '@/store/selectors';

export async function importFile(
  content: string | Uint8Array,
  answers: Answers = {},
  ledger = buildLedger(),
) {
  const [table] = findTables(
    await decodeFile(typeof content === 'string' ? Buffer.from(content) : content),
  );
  const proposal = await proposeImport(table, {
    answers,
    ledger,
    now: TEST_NOW,
    createId: randomUUID,
  });
  return {
    ...proposal,
    ...proposal.records,
    positions: selectPositions(buildLedger(proposal.records)),
  };
}

/**
 * Imports one row of pure gold, with `cellsByHeader` added. An undefined cell removes a default
 * column.
 */
export function importRow(
  cellsByHeader: Record<string, string | undefined>,
  answers: Answers = {},
) {
  const entries = Object.entries({
    Name: 'Piece',
    Metal: 'Gold',
    Weight: '10 g',
    Purity: '1',
    ...cellsByHeader,
  }).filter(([, cell]) => cell !== undefined);
  return importFile(
    [entries.map(([header]) => header).join('\t'), entries.map(([, cell]) => cell).join('\t')].join(
      '\n',
    ),
    answers,
  );
}
