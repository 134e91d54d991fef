import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, type ReactElement } from 'react';

import { HoldingRow } from '@/components/holdings/HoldingRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Metal } from '@/constants/metals';
import { DEFAULT_SORT, sortPositions } from '@/domain/holdingSort';
import { usePositions } from '@/hooks/useLedger';

import { EnterPriceButton } from './EnterPriceButton';
import { MetalStats } from './MetalStats';
import { MetalTitle } from './MetalTitle';
import { MetalValueCard } from './MetalValueCard';

export function MetalScreen({ metal }: { metal: Metal }): ReactElement {
  const allPositions = usePositions();
  const positions = useMemo(
    () => allPositions.filter(({ holding }) => holding.metal === metal),
    [allPositions, metal],
  );
  const heldPositions = useMemo(
    () =>
      sortPositions(
        positions.filter(({ heldQuantity }) => heldQuantity > 0),
        DEFAULT_SORT,
      ),
    [positions],
  );
  const isHeld = heldPositions.length > 0;

  return (
    <ScreenFrame actions={<EnterPriceButton metal={metal} />}>
      <VirtualList
        header={
          <>
            <MetalTitle metal={metal} />
            {isHeld && <MetalValueCard metal={metal} positions={positions} />}
            {positions.length > 0 && <MetalStats positions={positions} />}
            {isHeld && <Section title="Holdings" />}
          </>
        }
        data={heldPositions}
        keyExtractor={({ holding }) => holding.id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={heldPositions.length}>
            <HoldingRow position={item} />
          </RowGroupItem>
        )}
        emptyState={
          <EmptyState
            icon={Layers}
            title={`No ${metal} in your ledger`}
            message="Any you record appears here with its value, cost and history."
          >
            <Button
              variant="outline"
              label="Add a piece"
              onPress={() => router.navigate('/holdings/new')}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
