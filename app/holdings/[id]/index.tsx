import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { HoldingDetail } from '@/components/holdingDetail/HoldingDetail';
import { MissingScreen } from '@/components/shell/MissingScreen';
import { usePosition } from '@/hooks/useLedger';

export default function HoldingRoute(): ReactElement {
  const position = usePosition(useLocalSearchParams<{ id: string }>().id);
  // A holding that this screen deletes stays displayed during the closing transition.
  const [deletedPosition, setDeletedPosition] = useState<typeof position>();
  const displayedPosition = position ?? deletedPosition;
  if (!displayedPosition) return <MissingScreen subject="holding" />;
  return (
    <HoldingDetail position={displayedPosition} onDelete={() => setDeletedPosition(position)} />
  );
}
