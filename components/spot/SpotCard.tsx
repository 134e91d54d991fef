import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TimeChart } from '@/components/charts/TimeChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { TrendPill } from '@/components/ui/TrendPill';
import { METAL_LABELS, type Metal } from '@/constants/metals';
import { METAL_COLORS } from '@/constants/theme';
import { calculateSpotChangePercent } from '@/domain/dailyChange';
import { buildTimePoints, countKnownPoints, selectSnapshotsInRange } from '@/domain/history';
import { describeQuoteCaveat } from '@/domain/prices';
import { getSnapshotSpot } from '@/domain/snapshotLookup';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { useLedger, usePrices } from '@/hooks/useLedger';
import { useNow, useToday } from '@/hooks/useNow';
import { useSpot } from '@/hooks/useSpot';
import type { SpotQuote } from '@/types/spot';
import { formatTimestamp } from '@/utils/dates';

function QuoteStatus({ quote }: { quote: SpotQuote }): ReactElement | null {
  const formatter = useUnmaskedFormatter();
  const caveat = describeQuoteCaveat(quote, useNow());
  const changePercent = calculateSpotChangePercent(quote, useLedger().snapshots, useToday());
  if (caveat) return <Badge tone="warning" label={caveat} />;
  return changePercent === null ? null : (
    <TrendPill percent={changePercent} formatter={formatter} />
  );
}

function MissingQuoteStatus(): ReactElement {
  return useSpot().isRefreshing ? (
    <Badge label="Fetching…" />
  ) : (
    <Badge tone="warning" label="No price" />
  );
}

export function SpotCard({ metal }: { metal: Metal }): ReactElement {
  const formatter = useUnmaskedFormatter();
  const now = useNow();
  const quote = usePrices()[metal];
  const { snapshots, settings } = useLedger();
  const points = buildTimePoints(selectSnapshotsInRange(snapshots, '1M', useToday()), (snapshot) =>
    getSnapshotSpot(snapshot, metal, settings.currency),
  );

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/metals/${metal}`)}
      className="grow active:opacity-60"
    >
      <Card className="grow gap-1 p-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text>{METAL_LABELS[metal]}</Text>
          {quote && <Note>{formatTimestamp(quote.fetchedAt, now)}</Note>}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="figure" isTabular>
            {formatter.formatUnitPrice(quote?.price ?? null)}
          </Text>
          {quote && <Note>/ ozt</Note>}
        </View>
        <View className="mt-auto flex-row items-center gap-2.5">
          {quote ? <QuoteStatus quote={quote} /> : <MissingQuoteStatus />}
          {quote && countKnownPoints(points) > 1 && (
            <View aria-hidden className="flex-1">
              <TimeChart
                series={[{ points, color: METAL_COLORS[metal].base, style: 'sparkline' }]}
                height={24}
              />
            </View>
          )}
        </View>
      </Card>
    </Pressable>
  );
}
