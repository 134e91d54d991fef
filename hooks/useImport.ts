import { useState } from 'react';

import { assertImportSize, decodeFile } from '@/domain/import/decode';
import type { Mapping } from '@/domain/import/fields';
import { proposeImport, type Proposal } from '@/domain/import/proposal';
import type { Answers } from '@/domain/import/questions';
import { findTables, type Table } from '@/domain/import/table';
import { waitForDelay } from '@/utils/delay';

import { useProgressTask, type ProgressTask } from './useProgressTask';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** A table with the user's choices about how to read it. */
export interface ImportDraft {
  table: Table;
  mapping?: Mapping;
  answers: Answers;
}

export type ImportStep =
  | { name: 'file' }
  | { name: 'sheet'; tables: Table[] }
  | { name: 'questions' | 'columns' | 'review' | 'result'; draft: ImportDraft; proposal: Proposal };

export interface ImportFlow {
  step: ImportStep;
  task: ProgressTask;
  setStep: (step: ImportStep) => void;
  pickFile: () => Promise<void>;
  /** Reads the draft's rows, then goes to its open questions or else to the review. */
  readDraft: (draft: ImportDraft) => Promise<void>;
}

export function createDraft(table: Table): ImportDraft {
  return { table, answers: {} };
}

export function useImport(): ImportFlow {
  const { files, clock, random } = useServices();
  const ledgerStore = useStores().ledger;
  const task = useProgressTask("Couldn't read that file.");
  const [step, setStep] = useState<ImportStep>({ name: 'file' });

  async function readDraft(draft: ImportDraft): Promise<void> {
    const proposal = await task.runTask((reportProgress) =>
      proposeImport(draft.table, {
        ...draft,
        ledger: ledgerStore.getState().ledger,
        now: clock.getNow(),
        createId: random.createId,
        onProgress(fraction) {
          reportProgress(fraction);
          return waitForDelay(0);
        },
      }),
    );
    if (proposal) setStep({ name: proposal.isComplete ? 'review' : 'questions', draft, proposal });
  }

  async function pickFile(): Promise<void> {
    const tables = await task.runTask(async () => {
      const file = await files.pickFile();
      if (!file) return undefined;
      assertImportSize(file.byteCount);
      return findTables(await decodeFile(await file.readBytes()));
    });
    if (!tables) return;
    if (tables.length > 1) setStep({ name: 'sheet', tables });
    else await readDraft(createDraft(tables[0]));
  }

  return { step, task, setStep, pickFile, readDraft };
}
