import type { ReactElement } from 'react';

import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { HeadlineStats } from '@/components/ui/HeadlineStats';
import { Note } from '@/components/ui/Note';
import type { DisposalTotal } from '@/domain/disposalLog';
import { useFormatter } from '@/hooks/useFormatter';

export function YearTotalCard({
  label,
  total,
}: {
  label: string;
  total: DisposalTotal;
}): ReactElement {
  const formatter = useFormatter();
  const { currency, giftedGain, lostGain, unknownGainCount } = total;
  const stats = [{ label: 'Proceeds', value: formatter.formatMoney(total.proceeds, currency) }];
  if (giftedGain !== null) {
    stats.push({
      label: 'Gifts, counted at cost',
      value: formatter.formatGain(giftedGain, currency),
    });
  }
  if (lostGain !== null) {
    stats.push({
      label: 'Lost or stolen, at cost',
      value: formatter.formatGain(lostGain, currency),
    });
  }
  return (
    <HeadlineCard label={label} figure={formatter.formatGain(total.realisedGain, currency)}>
      {unknownGainCount > 0 && (
        <Note>
          Leaves out {formatter.formatCount(unknownGainCount, 'gain')} with no known cost.
        </Note>
      )}
      <HeadlineStats stats={stats} />
    </HeadlineCard>
  );
}
