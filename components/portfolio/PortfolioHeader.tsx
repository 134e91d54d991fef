import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings, useTotals } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useNow';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function DateTile(): ReactElement {
  const today = useToday();
  return (
    <View
      accessible
      aria-label={formatDate(today, 'EEEE d MMMM')}
      className="min-h-14 min-w-14 items-center justify-center rounded-xl bg-accent p-1.5"
    >
      <Text variant="section" tone="onAccent">
        {formatDate(today, 'EEE')}
      </Text>
      <Text variant="figure" tone="onAccent">
        {formatDate(today, 'd')}
      </Text>
    </View>
  );
}

export function PortfolioHeader(): ReactElement {
  const formatter = useFormatter();
  const { holdingCount, pieceCount } = useTotals();
  const { stealth } = useSettings();
  const saveSettings = useSaveSettings();
  const counts = joinDetails([
    formatter.formatCount(holdingCount, 'holding'),
    !stealth && formatter.formatCount(pieceCount, 'piece'),
  ]);
  return (
    <>
      <View className="-mb-1 -ml-0.5 flex-row items-center gap-2.5">
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
        <Text variant="button" className="flex-1">
          Cupel
        </Text>
        <Chip
          icon={stealth ? EyeOff : Eye}
          label={stealth ? 'Hidden' : 'Hide'}
          accessibilityLabel={stealth ? 'Hidden. Show values' : 'Hide values'}
          isSelected={stealth}
          onPress={() => saveSettings({ stealth: !stealth })}
        />
      </View>
      <ScreenTitle
        title="Portfolio"
        subtitle={holdingCount > 0 ? counts : 'Valued by fine weight'}
        trailing={<DateTile />}
      />
    </>
  );
}
