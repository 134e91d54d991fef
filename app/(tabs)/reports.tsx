import type { ReactElement } from 'react';

import { AllocationCard } from '@/components/reports/AllocationCard';
import { HistoryCard } from '@/components/reports/HistoryCard';
import { ReportLinks } from '@/components/reports/ReportLinks';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export default function ReportsRoute(): ReactElement {
  return (
    <Screen isRoot>
      <ScreenTitle title="Reports" />
      <AllocationCard />
      <HistoryCard />
      <ReportLinks />
    </Screen>
  );
}
