import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyLedgerCard } from '@/components/holdings/EmptyLedgerCard';
import { HoldingList } from '@/components/holdings/HoldingList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SHADOWS } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLedger } from '@/hooks/useLedger';

const ADD_BUTTON_CLEARANCE = 56;

export default function HoldingsRoute(): ReactElement {
  const bottomClearance = useBottomClearance(true);
  if (useLedger().holdings.length === 0) {
    return (
      <Screen isRoot>
        <ScreenTitle title="Holdings" subtitle="Coins, bars and jewellery" />
        <EmptyLedgerCard />
      </Screen>
    );
  }
  return (
    <ScreenFrame isRoot>
      <HoldingList bottomPadding={bottomClearance + ADD_BUTTON_CLEARANCE} />
      <View
        className="absolute right-gutter rounded-control"
        style={[SHADOWS.floating, { bottom: bottomClearance }]}
      >
        <Button
          icon={CirclePlus}
          label="Add piece"
          onPress={() => router.navigate('/holdings/new')}
        />
      </View>
    </ScreenFrame>
  );
}
