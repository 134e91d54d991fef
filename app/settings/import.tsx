import type { ReactElement } from 'react';

import { ColumnsStep } from '@/components/import/ColumnsStep';
import { FileStep } from '@/components/import/FileStep';
import { QuestionsStep } from '@/components/import/QuestionsStep';
import { ResultStep } from '@/components/import/ResultStep';
import { ReviewStep } from '@/components/import/ReviewStep';
import { SheetStep } from '@/components/import/SheetStep';
import { StealthGate } from '@/components/lock/StealthGate';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { navigateBack } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useImport } from '@/hooks/useImport';

export default function ImportRoute(): ReactElement {
  const flow = useImport();
  const { step, task } = flow;
  useDiscardGuard(['questions', 'columns', 'review'].includes(step.name), navigateBack);

  if (task.progress !== null) {
    return (
      <Screen>
        <ScreenTitle title="Import" />
        <ProgressCard
          title="Reading your file"
          message="Nothing is added until you have reviewed it."
          fraction={task.progress}
          onCancel={task.cancelTask}
        />
      </Screen>
    );
  }
  if (task.errorMessage !== undefined) return <FileStep flow={flow} />;

  switch (step.name) {
    case 'file':
      return <FileStep flow={flow} />;
    case 'sheet':
      return <SheetStep flow={flow} tables={step.tables} />;
    case 'questions':
      // A question quotes cells of the file, and could not be answered if they were masked.
      return (
        <StealthGate>
          <QuestionsStep flow={flow} {...step} />
        </StealthGate>
      );
    case 'columns':
      return <ColumnsStep flow={flow} {...step} />;
    case 'review':
      return <ReviewStep flow={flow} {...step} />;
    case 'result':
      return <ResultStep flow={flow} {...step} />;
  }
}
