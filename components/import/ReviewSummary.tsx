import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { METAL_LABELS } from '@/constants/metals';
import type { Position } from '@/domain/positions';
import { calculateTotals } from '@/domain/totals';
import { useFormatter } from '@/hooks/useFormatter';
import { formatList, joinDetails } from '@/utils/text';

import type { ImportStepProps } from './stepProps';

export function ReviewSummary({
  draft: { table },
  proposal,
  positions,
}: Omit<ImportStepProps, 'flow'> & { positions: Position[] }): ReactElement {
  const formatter = useFormatter();
  const { heldMetals, byMetal } = calculateTotals(positions);
  const firstPurchase = proposal.records.purchases.at(0);
  const formatNotice = firstPurchase && table.format?.getNotice?.(firstPurchase.currency);
  const skippedCount = proposal.skippedRows.length;
  const unreadHeaders = table.columns
    .filter(({ header }, index) => header && !Object.values(proposal.mapping).includes(index))
    .map(({ header }) => header);

  return (
    <>
      <ScreenTitle
        title={positions.length > 0 ? 'Review' : 'Nothing to add'}
        subtitle={joinDetails([
          table.format && `${table.format.name} export`,
          formatter.formatCount(table.rows.length, 'row'),
        ])}
      />
      {skippedCount > 0 && (
        <Banner
          message={`${formatter.formatCount(skippedCount, 'row')} will be skipped. Tap Skipped to see why.`}
        />
      )}
      {formatNotice !== undefined && <Banner tone="link" icon={Info} message={formatNotice} />}
      {!table.format && unreadHeaders.length > 0 && (
        <Banner
          tone="link"
          icon={Info}
          message={`Not read: ${formatter.formatPrivateText(formatList(unreadHeaders))}. Tap Columns to change this.`}
        />
      )}
      {heldMetals.length > 0 && (
        <RowGroup>
          {heldMetals.map((metal) => (
            <ListRow
              key={metal}
              title={METAL_LABELS[metal]}
              subtitle={formatter.formatCount(byMetal[metal].pieceCount, 'piece')}
              leading={<PieceIcon metal={metal} />}
              trailing={
                <Text isTabular>{formatter.formatWeight(byMetal[metal].fineGrams)} fine</Text>
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
