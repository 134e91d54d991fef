import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { METAL_LABELS } from '@/constants/metals';
import { useFormatter } from '@/hooks/useFormatter';
import { useTotals } from '@/hooks/useLedger';

export function MetalSubtotals(): ReactElement | null {
  const formatter = useFormatter();
  const { heldMetals, byMetal } = useTotals();
  if (heldMetals.length === 0) return null;
  return (
    <RowGroup>
      {heldMetals.map((metal) => {
        const { fineGrams, meltValue } = byMetal[metal];
        return (
          <ListRow
            key={metal}
            title={METAL_LABELS[metal]}
            subtitle={`${formatter.formatWeight(fineGrams)} fine`}
            leading={<PieceIcon metal={metal} />}
            trailing={
              meltValue === null ? (
                <Badge tone="warning" label="No price" />
              ) : (
                <Text isTabular>{formatter.formatMoney(meltValue)}</Text>
              )
            }
            onPress={() => router.navigate(`/metals/${metal}`)}
          />
        );
      })}
    </RowGroup>
  );
}
