import type { ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { navigateToPortfolio } from '@/hooks/navigation';

export default function RestoreRoute(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Restore" subtitle="See what a backup holds before anything changes" />
      <RestoreFlow onRestored={navigateToPortfolio} />
    </Screen>
  );
}
