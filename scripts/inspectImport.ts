import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { mapMetals } from '@/constants/metals';
import { assertImportSize, decodeFile } from '@/domain/import/decode';
import { proposeImport, type Proposal } from '@/domain/import/proposal';
import { getQuestionId, isAnswered, type Question } from '@/domain/import/questions';
import { findTables } from '@/domain/import/table';
import { createEmptyLedger } from '@/domain/ledgerUpdates';
import { buildPositions } from '@/domain/positions';

import { runScript } from './support/runScript';

const USAGE =
  'Usage: npm run -s import:inspect -- FILE [--sheet NAME] [--answer KIND:COLUMN=VALUE]...';

function summarizeProposal({ records, skippedRows }: Proposal, openQuestions: Question[]): object {
  return {
    holdings: buildPositions(
      records,
      mapMetals(() => null),
    ).map(({ holding: { name, metal }, heldQuantity, fineGrams, purchase }) => ({
      name,
      metal,
      heldQuantity,
      fineGrams: Number(fineGrams.toFixed(6)),
      purchase: purchase && {
        date: purchase.date ?? null,
        price: purchase.price,
        postage: purchase.postage,
        vat: purchase.vat,
        currency: purchase.currency,
      },
    })),
    skippedRows: skippedRows.map(({ lineNumber, reason }) => ({ lineNumber, reason })),
    questions: openQuestions.map(({ kind, column }) => ({ kind, column })),
  };
}

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' }, answer: { type: 'string', multiple: true, default: [] } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  assertImportSize((await stat(filePath)).size);

  const tables = findTables(await decodeFile(await readFile(filePath)));
  const table = tables.length === 1 ? tables[0] : tables.find(({ name }) => name === values.sheet);
  if (!table) {
    throw new Error(`Choose a sheet with --sheet: ${tables.map(({ name }) => name).join(', ')}`);
  }

  const answers = Object.fromEntries(values.answer.map((answer) => answer.split(/=(?=[^=]*$)/)));
  const proposal = await proposeImport(table, {
    answers,
    ledger: createEmptyLedger(null),
    now: new Date(),
    createId: randomUUID,
  });
  const openQuestions = proposal.questions.filter((question) => !isAnswered(question, answers));
  console.log(JSON.stringify(summarizeProposal(proposal, openQuestions), null, 2));
  for (const question of openQuestions) {
    console.error(
      `${question.prompt} --answer '${getQuestionId(question)}=${question.options.map(({ value }) => value).join('|')}'`,
    );
  }
});
