import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Text } from '@/components/ui/Text';
import { TrendPill } from '@/components/ui/TrendPill';
import { calculateChangeSincePurchase } from '@/domain/changeSincePurchase';
import type { SortKey } from '@/domain/holdingSort';
import { getAcquisitionDate, type Position } from '@/domain/positions';
import { calculatePremium } from '@/domain/premium';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { formatDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

const NARROW_SCREEN_WIDTH = 360;

/** Returns the figure by which the list is sorted, or else the fine weight of any held pieces. */
function describeSortValue(
  position: Position,
  sortKey: SortKey,
  formatter: Formatter,
): string | null {
  if (sortKey === 'date') return formatDate(getAcquisitionDate(position));
  if (sortKey === 'premium') {
    const percent = calculatePremium(position.holding, position.purchase)?.percent ?? null;
    return percent === null ? 'Premium unknown' : `${formatter.formatPercent(percent)} premium`;
  }
  return position.heldQuantity > 0 ? formatter.formatWeight(position.fineGrams) : null;
}

function HoldingValue({ position }: { position: Position }): ReactElement {
  const formatter = useFormatter();
  const changePercent = calculateChangeSincePurchase(position, useLedger())?.percent ?? null;
  return (
    <>
      <Text isTabular>{formatter.formatMoney(position.meltValue)}</Text>
      {position.meltValue === null && <Badge label="No price" tone="warning" />}
      {changePercent !== null && !formatter.isMasked && (
        <TrendPill percent={changePercent} formatter={formatter} />
      )}
    </>
  );
}

interface HoldingRowProps {
  position: Position;
  sortKey?: SortKey;
}

export const HoldingRow = memo(function HoldingRow({
  position,
  sortKey = 'value',
}: HoldingRowProps): ReactElement {
  const formatter = useFormatter();
  const { holding, heldQuantity } = position;
  const { width } = useWindowDimensions();
  const isDisposed = heldQuantity === 0;
  return (
    <ListRow
      title={holding.name}
      subtitle={joinDetails([
        formatter.formatCount(isDisposed ? holding.quantity : heldQuantity, 'piece'),
        describeSortValue(position, sortKey, formatter),
      ])}
      leading={
        <PieceIcon
          metal={holding.metal}
          form={holding.form}
          size={width < NARROW_SCREEN_WIDTH ? 28 : 42}
        />
      }
      trailing={isDisposed ? <Badge label="Disposed" /> : <HoldingValue position={position} />}
      onPress={() => router.navigate({ pathname: '/holdings/[id]', params: { id: holding.id } })}
    />
  );
});
