import { sum } from 'd3-array';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { getGainTone } from '@/components/ui/gainTone';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { summarizeCost } from '@/domain/costSummary';
import { calculateDisposalTotals, listDisposalEntries } from '@/domain/disposalLog';
import type { Position } from '@/domain/positions';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { formatList } from '@/utils/text';
import { convertUnitPrice } from '@/utils/units';

// The tiles stack when the cost has too many digits for half the screen.
const TILE_PADDING = 26;
const DIGIT_WIDTH = 9.5;
const MIN_FIGURE_LENGTH = 11;

function StatTile({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Card className="grow">
      <View accessible className="gap-0.5 p-3">
        <Note>{label}</Note>
        {children}
      </View>
    </Card>
  );
}

export function MetalStats({ positions }: { positions: Position[] }): ReactElement {
  const formatter = useFormatter();
  const {
    snapshots,
    settings: { currency, displayUnit },
  } = useLedger();
  const { cost, costPerFineGram, change, missingPurchaseCount, missingRateCount } = useMemo(
    () => summarizeCost(positions, currency, snapshots),
    [positions, currency, snapshots],
  );
  const disposalTotals = useMemo(
    () => calculateDisposalTotals(listDisposalEntries(positions, snapshots)),
    [positions, snapshots],
  );
  const averageCost =
    costPerFineGram === null ? null : convertUnitPrice(costPerFineGram, 'g', displayUnit);
  const omissions = [
    { count: missingPurchaseCount, noun: 'holding', reason: 'with no purchase' },
    { count: missingRateCount, noun: 'foreign purchase', reason: 'with no exchange rate' },
    {
      count: sum(disposalTotals, ({ unknownGainCount }) => unknownGainCount),
      noun: 'disposal',
      reason: 'with no known cost',
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun, reason }) => `${formatter.formatCount(count, noun)} ${reason}`);
  const costText = formatter.formatMoney(cost);
  const columnWidth = TILE_PADDING + Math.max(costText.length, MIN_FIGURE_LENGTH) * DIGIT_WIDTH;

  return (
    <>
      <Columns minimumWidth={columnWidth}>
        <StatTile label="Cost">
          <Text isTabular>{costText}</Text>
        </StatTile>
        <StatTile label={`Avg cost / ${displayUnit}`}>
          <Text isTabular>{formatter.formatUnitPrice(averageCost)}</Text>
        </StatTile>
      </Columns>
      <Columns minimumWidth={columnWidth}>
        <StatTile label="Since purchase">
          <Text isTabular tone={getGainTone(change?.amount, formatter)}>
            {formatter.formatSignedMoney(change?.amount ?? null)}
          </Text>
        </StatTile>
        <StatTile label="Realised">
          {disposalTotals.length === 0 && <Text tone="muted">No disposals</Text>}
          {disposalTotals.map((total) => (
            <Text key={total.currency} isTabular tone={getGainTone(total.realisedGain, formatter)}>
              {formatter.formatGain(total.realisedGain, total.currency)}
            </Text>
          ))}
        </StatTile>
      </Columns>
      {omissions.length > 0 && (
        <Note>These figures and the cost line leave out {formatList(omissions)}.</Note>
      )}
    </>
  );
}
