import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { HeadlineStats } from '@/components/ui/HeadlineStats';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { KnownPremium, PremiumReport } from '@/domain/premiumReport';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function BestBuy({
  premium: { holding, purchase, percent },
}: {
  premium: KnownPremium;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <Section title="Best buy">
      <Card isTinted className="py-1.5">
        <ListRow
          title={holding.name}
          subtitle={joinDetails([
            purchase.dealer !== undefined && formatter.formatPrivateText(purchase.dealer),
            purchase.date && formatDate(purchase.date),
          ])}
          leading={<PieceIcon metal={holding.metal} form={holding.form} size={42} />}
          trailing={
            <Text variant="figure" isTabular>
              {formatter.formatPercent(percent)}
            </Text>
          }
          onPress={() =>
            router.navigate({ pathname: '/holdings/[id]', params: { id: holding.id } })
          }
        />
      </Card>
    </Section>
  );
}

export function PremiumSummary({ report }: { report: PremiumReport }): ReactElement {
  const formatter = useFormatter();
  const { averagePercent, knownCount, totalPremium, missingRateCount, bestBuy } = report;
  return (
    <>
      <HeadlineCard label="Average premium" figure={formatter.formatPercent(averagePercent)}>
        <Note>across {formatter.formatCount(knownCount, 'purchase')}</Note>
        <HeadlineStats
          stats={[
            {
              label: 'Weighted by melt value',
              value: formatter.formatPercent(totalPremium?.percent ?? null),
            },
            { label: 'Paid over melt', value: formatter.formatMoney(totalPremium?.amount ?? null) },
          ]}
        />
        {missingRateCount > 0 && (
          <Note className="mt-2">
            These two leave out {formatter.formatCount(missingRateCount, 'foreign purchase')} with
            no exchange rate.
          </Note>
        )}
      </HeadlineCard>
      {bestBuy && <BestBuy premium={bestBuy} />}
      <Section title="By dealer" />
    </>
  );
}
