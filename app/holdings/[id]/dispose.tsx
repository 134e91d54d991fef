import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DisposalForm } from '@/components/disposals/DisposalForm';
import { StealthGate } from '@/components/lock/StealthGate';
import { MissingScreen } from '@/components/shell/MissingScreen';
import { usePosition } from '@/hooks/useLedger';

export default function DisposeRoute(): ReactElement {
  const { id, disposalId } = useLocalSearchParams<{ id: string; disposalId?: string }>();
  const position = usePosition(id);
  // Checked once, so that the form stays displayed while it closes after an undo.
  const [hasDisposal] = useState(() =>
    position?.disposals.some((disposal) => disposal.id === disposalId),
  );
  if (!position) return <MissingScreen subject="holding" />;
  if (disposalId === undefined) return <DisposalForm key={id} position={position} />;
  if (!hasDisposal) return <MissingScreen subject="disposal" />;
  return (
    <StealthGate>
      <DisposalForm key={disposalId} position={position} storedDisposalId={disposalId} />
    </StealthGate>
  );
}
