import type { ReactElement } from 'react';

import { HistoryChart } from '@/components/charts/HistoryChart';
import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { getGainTone } from '@/components/ui/gainTone';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { Note } from '@/components/ui/Note';
import { BRAND_COLORS } from '@/constants/theme';
import { calculateDailyChange } from '@/domain/dailyChange';
import { buildTimePoints } from '@/domain/history';
import { getSnapshotTotal } from '@/domain/snapshotLookup';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger, usePrices, useTotals } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useNow';
import { formatShortDate } from '@/utils/dates';
import { capitalizeText, formatList } from '@/utils/text';

function DailyChangeLines(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const dailyChange = calculateDailyChange(useLedger(), useTotals(), usePrices(), today);
  if (!dailyChange) return <Note>No earlier record</Note>;

  const { change, amountFromPieces } = dailyChange;
  const sinceDate = formatShortDate(dailyChange.sinceDate, today);
  if (!change) return <Note>No complete total for {sinceDate} to compare with</Note>;
  return (
    <>
      <Note>
        <Note variant="label" tone={getGainTone(change.amount, formatter)}>
          {formatter.formatChange(change)}
        </Note>{' '}
        since {sinceDate}
      </Note>
      {amountFromPieces !== null && (
        <Note>
          {formatter.formatSignedMoney(amountFromPieces)} of that is pieces added or removed
        </Note>
      )}
    </>
  );
}

function PricedSubtotal(): ReactElement | null {
  const formatter = useFormatter();
  const { heldMetals, unpricedMetals, pricedValue } = useTotals();
  const pricedMetals = heldMetals.filter((metal) => !unpricedMetals.includes(metal));
  if (pricedMetals.length === 0) return null;
  return (
    <Note>
      {capitalizeText(formatList(pricedMetals))} {pricedMetals.length === 1 ? 'comes' : 'come'} to{' '}
      {formatter.formatMoney(pricedValue)}.
    </Note>
  );
}

export function TotalCard(): ReactElement {
  const formatter = useFormatter();
  const { snapshots, settings } = useLedger();
  const { meltValue, heldMetals } = useTotals();
  const isComplete = meltValue !== null;
  return (
    <HeadlineCard label="Melt value" figure={formatter.formatTotal(meltValue)}>
      {isComplete && <DailyChangeLines />}
      <PriceCaveats metals={heldMetals} />
      {!isComplete && <PricedSubtotal />}
      {isComplete && snapshots.length > 1 && (
        <HistoryChart
          title="Melt value"
          height={76}
          formatValue={formatter.formatMoney}
          buildSeries={(snapshotsInRange) => [
            {
              points: buildTimePoints(snapshotsInRange, (snapshot) =>
                getSnapshotTotal(snapshot, settings.currency),
              ),
              color: BRAND_COLORS.champagne,
              style: 'area',
            },
          ]}
        />
      )}
    </HeadlineCard>
  );
}
