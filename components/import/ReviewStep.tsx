import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { Columns } from '@/components/ui/Columns';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { VirtualList } from '@/components/ui/VirtualList';
import type { OmittedRow } from '@/domain/import/proposal';
import { upsertRecords } from '@/domain/ledgerUpdates';
import { buildPositions, type Position } from '@/domain/positions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/useLedger';
import { SAVE_FAILURE_MESSAGE, useSaveLedger } from '@/hooks/useSaveLedger';

import { OmittedListRow, ProposedRow } from './ReviewRows';
import { ReviewSummary } from './ReviewSummary';
import type { ImportStepProps } from './stepProps';

export function ReviewStep({ flow, draft, proposal }: ImportStepProps): ReactElement {
  const { records, skippedRows, duplicateRows } = proposal;
  const formatter = useFormatter();
  const prices = usePrices();
  const saveLedger = useSaveLedger();
  const positions = useMemo(() => buildPositions(records, prices), [records, prices]);
  const lists = [
    { name: 'To add', rows: positions },
    { name: 'Skipped', rows: skippedRows },
    { name: 'Already in your ledger', rows: duplicateRows },
  ].filter(({ rows }) => rows.length > 0);
  const [listIndex, setListIndex] = useState(0);
  const { rows } = lists[listIndex];

  const [saveRecords, isSaving] = useAsyncAction(async () => {
    if (await saveLedger((ledger) => upsertRecords(ledger, records), 'Added to your ledger')) {
      flow.setStep({ name: 'result', draft, proposal });
    }
  }, SAVE_FAILURE_MESSAGE);

  return (
    <ScreenFrame
      actions={
        proposal.questions.length > 0 && (
          <Chip
            label="Change answers"
            onPress={() => flow.setStep({ name: 'questions', draft, proposal })}
          />
        )
      }
    >
      <VirtualList<Position | OmittedRow>
        header={
          <>
            <ReviewSummary draft={draft} proposal={proposal} positions={positions} />
            <ChipRow>
              <ChipOptions
                options={lists.map((list, value) => ({
                  value,
                  label: `${list.name} · ${formatter.formatNumber(list.rows.length)}`,
                }))}
                selectedValues={[listIndex]}
                onPress={setListIndex}
              />
            </ChipRow>
          </>
        }
        data={rows}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={rows.length}>
            {'holding' in item ? <ProposedRow position={item} /> : <OmittedListRow row={item} />}
          </RowGroupItem>
        )}
      />
      <ScreenFooter>
        <Columns>
          <Button
            variant="outline"
            label="Columns"
            onPress={() => flow.setStep({ name: 'columns', draft, proposal })}
          />
          {positions.length > 0 ? (
            <Button label="Import" isBusy={isSaving} onPress={saveRecords} />
          ) : (
            <Button label="Another file" onPress={flow.pickFile} />
          )}
        </Columns>
      </ScreenFooter>
    </ScreenFrame>
  );
}
