import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';

import { DisposalRow } from '@/components/disposals/DisposalRow';
import { YearSummary } from '@/components/disposals/YearSummary';
import { YearTotalCard } from '@/components/disposals/YearTotalCard';
import { Button } from '@/components/ui/Button';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import { groupEntriesByYear, listDisposalEntries } from '@/domain/disposalLog';
import { navigateToHoldings } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger, usePositions } from '@/hooks/useLedger';
import { buildOptions } from '@/utils/options';
import { joinDetails } from '@/utils/text';

export default function DisposalLogRoute(): ReactElement {
  const formatter = useFormatter();
  const positions = usePositions();
  const { snapshots, settings } = useLedger();
  const years = useMemo(
    () => groupEntriesByYear(listDisposalEntries(positions, snapshots), settings.yearStart),
    [positions, snapshots, settings.yearStart],
  );
  const [selectedLabel, setSelectedLabel] = useState('');

  if (years.length === 0) {
    return (
      <Screen>
        <ScreenTitle title="Disposal log" />
        <EmptyState
          icon={ReceiptText}
          title="Nothing has left your ledger"
          message="When a piece is sold, gifted, melted or lost, open it and tap Dispose. Its proceeds and gain are kept here."
        >
          <Button variant="outline" label="Go to Holdings" onPress={navigateToHoldings} />
        </EmptyState>
      </Screen>
    );
  }

  const { label, entries, totals } = years.find((year) => year.label === selectedLabel) ?? years[0];
  return (
    <ScreenFrame
      actions={
        <IconButton
          icon={Share}
          label="Export CSV"
          onPress={() => router.navigate('/settings/export')}
        />
      }
    >
      <VirtualList
        header={
          <>
            <ScreenTitle title="Disposal log" />
            <ChipRow>
              <ChipOptions
                options={buildOptions(years.map((year) => year.label))}
                selectedValues={[label]}
                onPress={setSelectedLabel}
              />
            </ChipRow>
            {totals.map((total) => (
              <YearTotalCard
                key={total.currency}
                label={joinDetails([
                  `Realised gain in ${label}`,
                  totals.length > 1 && total.currency,
                ])}
                total={total}
              />
            ))}
            <Section title={formatter.formatCount(entries.length, 'entry', 'entries')} />
          </>
        }
        data={entries}
        keyExtractor={({ disposal }) => disposal.id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={entries.length}>
            <DisposalRow entry={item} />
          </RowGroupItem>
        )}
        footer={<YearSummary years={years} />}
      />
    </ScreenFrame>
  );
}
