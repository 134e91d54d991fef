import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getYearLabel } from '@/domain/disposalLog';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger, usePremiumReport } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useNow';

export function ReportLinks(): ReactElement {
  const formatter = useFormatter();
  const { averagePercent } = usePremiumReport();
  const {
    disposals,
    settings: { yearStart },
  } = useLedger();
  const currentYear = getYearLabel(useToday(), yearStart);
  const disposalCount = disposals.filter(
    ({ date }) => getYearLabel(date, yearStart) === currentYear,
  ).length;
  return (
    <RowGroup>
      <LinkRow
        icon={Percent}
        title="Premiums"
        value={
          averagePercent === null ? undefined : `avg ${formatter.formatPercent(averagePercent)}`
        }
        onPress={() => router.navigate('/premiums')}
      />
      <LinkRow
        icon={ReceiptText}
        title="Disposal log"
        value={
          disposalCount === 0
            ? undefined
            : `${formatter.formatNumber(disposalCount)} in ${currentYear}`
        }
        onPress={() => router.navigate('/disposals')}
      />
      <LinkRow
        icon={ShieldCheck}
        title="Insurance schedule"
        onPress={() => router.navigate('/insurance')}
      />
    </RowGroup>
  );
}
