import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { EmptyLedgerCard } from '@/components/holdings/EmptyLedgerCard';
import { MetalSubtotals } from '@/components/portfolio/MetalSubtotals';
import { PortfolioHeader } from '@/components/portfolio/PortfolioHeader';
import { TotalCard } from '@/components/portfolio/TotalCard';
import { SpotPrices } from '@/components/spot/SpotPrices';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useLedger } from '@/hooks/useLedger';
import { usePalette } from '@/hooks/usePalette';
import { useSpot } from '@/hooks/useSpot';

export default function PortfolioRoute(): ReactElement {
  const palette = usePalette();
  const isEmpty = useLedger().holdings.length === 0;
  const { hasFailed, isRefreshing, refreshPrices } = useSpot();
  // The pull indicator shifts the content, so an automatic refresh does not display it.
  const [isPulling, setIsPulling] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulling(true);
    await refreshPrices();
    setIsPulling(false);
  }

  return (
    <Screen
      isRoot
      hasRings={false}
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={refreshOnPull}
          tintColor={palette.muted}
        />
      }
    >
      <PortfolioHeader />
      {hasFailed && (
        <Banner
          icon={WifiOff}
          message="Couldn't update prices"
          action={{ label: isRefreshing ? 'Retrying…' : 'Retry', onPress: refreshPrices }}
        />
      )}
      {isEmpty ? <EmptyLedgerCard /> : <TotalCard />}
      <MetalSubtotals />
      <SpotPrices />
      <BackupPrompt />
    </Screen>
  );
}
