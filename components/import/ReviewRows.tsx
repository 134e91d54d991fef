import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Text } from '@/components/ui/Text';
import { DISPOSAL_TYPE_LABELS } from '@/constants/disposals';
import { findCatalogueItem } from '@/domain/catalogue';
import { calculateCost } from '@/domain/cost';
import { calculateFineGrams } from '@/domain/fineWeight';
import type { OmittedRow } from '@/domain/import/proposal';
import type { Position } from '@/domain/positions';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function ProposedRow({
  position: { holding, purchase, disposals },
}: {
  position: Position;
}): ReactElement {
  const formatter = useFormatter();
  const catalogueItem = findCatalogueItem(holding.catalogueId);
  return (
    <ListRow
      title={holding.name}
      subtitle={joinDetails([
        ...disposals.map(({ type }) => DISPOSAL_TYPE_LABELS[type]),
        formatter.formatCount(holding.quantity, 'piece'),
        `${formatter.formatWeight(calculateFineGrams(holding, holding.quantity), 'g')} fine`,
        catalogueItem && `Matched to ${catalogueItem.name}`,
      ])}
      leading={<PieceIcon metal={holding.metal} form={holding.form} />}
      trailing={
        purchase ? (
          <>
            <Text isTabular>
              {formatter.formatMoney(calculateCost(purchase), purchase.currency)}
            </Text>
            <Note>{purchase.date ? formatDate(purchase.date) : 'Date unknown'}</Note>
          </>
        ) : (
          <Note>No purchase</Note>
        )
      }
    />
  );
}

/** A reason can quote a cell, so it is private text. */
export function OmittedListRow({
  row: { lineNumber, name, reason },
}: {
  row: OmittedRow;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <View accessible className="px-3.5 py-2.5">
      <Text numberOfLines={2}>{joinDetails([`Line ${lineNumber}`, name])}</Text>
      <Note>{formatter.formatPrivateText(reason)}</Note>
    </View>
  );
}
