import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { DisposalRow } from '@/components/disposals/DisposalRow';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { listDisposalEntries } from '@/domain/disposalLog';
import { deleteHoldings } from '@/domain/ledgerUpdates';
import type { Position } from '@/domain/positions';
import { navigateBack } from '@/hooks/navigation';
import { useFeedback } from '@/hooks/useFeedback';
import { useLedger } from '@/hooks/useLedger';
import { useSaveLedger } from '@/hooks/useSaveLedger';

import { HoldingHeader } from './HoldingHeader';
import { PurchaseCard } from './PurchaseCard';
import { RecordsCard } from './RecordsCard';
import { ValuationCard } from './ValuationCard';

interface HoldingDetailProps {
  position: Position;
  /** Called after the confirmation, before the holding leaves the ledger. */
  onDelete: () => void;
}

export function HoldingDetail({ position, onDelete }: HoldingDetailProps): ReactElement {
  const { holding } = position;
  const params = { id: holding.id };
  const saveLedger = useSaveLedger();
  const { requestConfirmation } = useFeedback();
  const disposalEntries = listDisposalEntries([position], useLedger().snapshots);

  function openEditForm(): void {
    router.navigate({ pathname: '/holdings/[id]/edit', params });
  }

  async function deleteHolding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${holding.name}?`,
      message:
        disposalEntries.length > 0
          ? "Its disposals leave the log too, with their proceeds and gains. This can't be undone."
          : "This can't be undone. If you sold it or gave it away, use Dispose to keep the record.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    if (await saveLedger((ledger) => deleteHoldings(ledger, [holding.id]), 'Holding deleted')) {
      navigateBack();
    }
  }

  return (
    <Screen
      actions={
        <>
          <IconButton icon={Pencil} label="Edit" onPress={openEditForm} />
          <IconButton icon={Trash} tone="loss" label="Delete holding" onPress={deleteHolding} />
        </>
      }
      footer={
        <Columns>
          <Button
            variant="outline"
            label="Add another"
            onPress={() =>
              router.navigate({ pathname: '/holdings/new', params: { copyOf: holding.id } })
            }
          />
          {position.heldQuantity > 0 && (
            <Button
              label="Dispose"
              onPress={() => router.navigate({ pathname: '/holdings/[id]/dispose', params })}
            />
          )}
        </Columns>
      }
    >
      <HoldingHeader position={position} />
      <PurchaseCard position={position} onEdit={openEditForm} />
      <ValuationCard holding={holding} />
      {disposalEntries.length > 0 && (
        <Section title="Disposals">
          <RowGroup>
            {disposalEntries.map((entry) => (
              <DisposalRow key={entry.disposal.id} entry={entry} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RecordsCard holding={holding} />
    </Screen>
  );
}
