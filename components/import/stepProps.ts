import type { Proposal } from '@/domain/import/proposal';
import type { ImportDraft, ImportFlow } from '@/hooks/useImport';

/** The props of each step that follows the first reading of a table. */
export interface ImportStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  proposal: Proposal;
}
