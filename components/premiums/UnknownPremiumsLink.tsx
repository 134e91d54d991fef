import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenFilteredHoldings } from '@/hooks/useHoldingFilter';

export function UnknownPremiumsLink({ unknownCount }: { unknownCount: number }): ReactElement {
  const formatter = useFormatter();
  const openFilteredHoldings = useOpenFilteredHoldings();
  return (
    <Card>
      <LinkRow
        icon={CircleQuestionMark}
        title={`${formatter.formatCount(unknownCount, 'premium')} unknown`}
        subtitle="Add the spot price on the day"
        onPress={() => openFilteredHoldings({ isPremiumUnknown: true, status: 'all' })}
      />
    </Card>
  );
}
