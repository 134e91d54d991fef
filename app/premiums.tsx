import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';

import { DealerRow } from '@/components/premiums/DealerRow';
import { PremiumSummary } from '@/components/premiums/PremiumSummary';
import { UnknownPremiumsLink } from '@/components/premiums/UnknownPremiumsLink';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { navigateToHoldings } from '@/hooks/navigation';
import { usePremiumReport } from '@/hooks/useLedger';

export default function PremiumsRoute(): ReactElement {
  const report = usePremiumReport();
  const { dealers, knownCount, unknownCount } = report;
  const highestPercent = dealers.at(-1)?.averagePercent ?? 0;
  return (
    <ScreenFrame>
      <VirtualList
        header={
          <>
            <ScreenTitle title="Premiums" subtitle="What you paid over melt on the day" />
            {knownCount > 0 && <PremiumSummary report={report} />}
          </>
        }
        data={dealers}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={dealers.length}>
            <DealerRow summary={item} highestPercent={highestPercent} />
          </RowGroupItem>
        )}
        emptyState={
          <EmptyState
            icon={Percent}
            title="No premiums yet"
            message="Give a holding its price and the spot price on the day, and its premium appears here."
          >
            {unknownCount === 0 && (
              <Button variant="outline" label="Go to Holdings" onPress={navigateToHoldings} />
            )}
          </EmptyState>
        }
        footer={unknownCount > 0 && <UnknownPremiumsLink unknownCount={unknownCount} />}
      />
    </ScreenFrame>
  );
}
