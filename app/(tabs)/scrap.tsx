import { useFocusEffect } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useState, type ReactElement } from 'react';

import { ScrapForm } from '@/components/scrap/ScrapForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { MASK } from '@/constants/placeholders';
import { RevealContext } from '@/hooks/useFormatter';
import { useSettings } from '@/hooks/useLedger';
import { useCloseOnLock } from '@/hooks/useLock';
import { useScrapCalculator } from '@/hooks/useScrapCalculator';

export default function ScrapRoute(): ReactElement {
  const calculator = useScrapCalculator();
  const { stealth } = useSettings();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useCloseOnLock(() => setIsRevealed(false));

  return (
    <Screen isRoot>
      <ScreenTitle title="Scrap calculator" subtitle="Nothing here is saved unless you choose to" />
      {stealth && !isRevealed ? (
        <>
          <HeadlineCard label="Melt value" figure={MASK} />
          <EmptyState
            icon={EyeOff}
            title="Stealth mode is on"
            message="You can show this calculator alone. The rest of your ledger stays hidden."
          >
            <Button icon={Eye} label="Show" onPress={() => setIsRevealed(true)} />
          </EmptyState>
        </>
      ) : (
        <RevealContext value={isRevealed}>
          <ScrapForm calculator={calculator} />
        </RevealContext>
      )}
    </Screen>
  );
}
