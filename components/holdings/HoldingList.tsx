import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { DEFAULT_FILTER } from '@/domain/holdingFilter';
import { DEFAULT_SORT } from '@/domain/holdingSort';
import { calculateTotals } from '@/domain/totals';
import { useFormatter } from '@/hooks/useFormatter';
import { useHoldingFilter } from '@/hooks/useHoldingFilter';
import { useHoldingList } from '@/hooks/useHoldingList';
import { joinDetails } from '@/utils/text';

import { HoldingListControls } from './HoldingListControls';
import { HoldingRow } from './HoldingRow';

export function HoldingList({ bottomPadding }: { bottomPadding: number }): ReactElement {
  const formatter = useFormatter();
  const [filter, updateFilter] = useHoldingFilter();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const positions = useHoldingList(filter, sort);
  const totals = useMemo(() => calculateTotals(positions), [positions]);
  const subtitle = joinDetails([
    formatter.formatCount(positions.length, 'holding'),
    totals.holdingCount > 0 && formatter.formatTotal(totals.meltValue),
  ]);

  return (
    <>
      <View className="gap-3 px-gutter pb-3 pt-2">
        <ScreenTitle title="Holdings" subtitle={subtitle}>
          <PriceCaveats metals={totals.heldMetals} />
        </ScreenTitle>
        <HoldingListControls sort={sort} onSortChange={setSort} />
      </View>
      <VirtualList
        data={positions}
        bottomPadding={bottomPadding}
        scrollResetKey={JSON.stringify([filter, sort])}
        keyExtractor={({ holding }) => holding.id}
        renderItem={({ item }) => (
          <Card className="mb-2.5 py-1">
            <HoldingRow position={item} sortKey={sort.key} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No holdings match"
            message="Try another word, or look beyond these filters."
          >
            {filter.status === 'current' && (
              <Button
                variant="outline"
                label="Include disposed holdings"
                onPress={() => updateFilter({ status: 'all' })}
              />
            )}
            <Button
              variant="link"
              label="Clear search and filters"
              onPress={() => updateFilter(DEFAULT_FILTER)}
            />
          </EmptyState>
        }
      />
    </>
  );
}
