import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getGainTone } from '@/components/ui/gainTone';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Text } from '@/components/ui/Text';
import { DISPOSAL_TYPE_LABELS } from '@/constants/disposals';
import type { DisposalEntry } from '@/domain/disposalLog';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function DisposalRow({
  entry: { disposal, holding, realisedGain },
}: {
  entry: DisposalEntry;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      title={`${holding.name} × ${formatter.formatNumber(disposal.quantity)}`}
      subtitle={joinDetails([DISPOSAL_TYPE_LABELS[disposal.type], formatDate(disposal.date)])}
      leading={<PieceIcon metal={holding.metal} form={holding.form} size={40} />}
      trailing={
        <>
          <Text isTabular tone={getGainTone(realisedGain, formatter)}>
            {formatter.formatGain(realisedGain, disposal.currency)}
          </Text>
          <Note isTabular>{formatter.formatMoney(disposal.proceeds, disposal.currency)}</Note>
        </>
      }
      onPress={() =>
        router.navigate({
          pathname: '/holdings/[id]/dispose',
          params: { id: holding.id, disposalId: disposal.id },
        })
      }
    />
  );
}
