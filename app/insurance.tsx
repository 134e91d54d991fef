import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScheduleActions } from '@/components/insurance/ScheduleActions';
import { ScheduleOptionsSheet } from '@/components/insurance/ScheduleOptionsSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { buildSchedule, DEFAULT_SCHEDULE_OPTIONS } from '@/domain/insurance/schedule';
import { renderSchedule } from '@/domain/insurance/scheduleHtml';
import { navigateToHoldings } from '@/hooks/navigation';
import { useFormatter, useUnmaskedFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/utils/text';

export default function InsuranceRoute(): ReactElement {
  const {
    clock,
    nativeViews: { HtmlView },
  } = useServices();
  const formatter = useFormatter();
  const spotFormatter = useUnmaskedFormatter();
  const ledger = useLedger();
  const [options, setOptions] = useState(DEFAULT_SCHEDULE_OPTIONS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const schedule = useMemo(
    () => buildSchedule(ledger, options, clock.getNow()),
    [ledger, options, clock],
  );
  const { html, pageCount } = useMemo(
    () => renderSchedule(schedule, { formatter, spotFormatter }),
    [schedule, formatter, spotFormatter],
  );
  const { holdingCount } = schedule.totals;
  const subtitle = joinDetails([
    formatter.formatCount(holdingCount, 'holding'),
    formatter.formatCount(pageCount, 'page'),
    options.hasLocations ? 'with locations' : 'locations left out',
  ]);

  return (
    <ScreenFrame
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label="Schedule options"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <View className="px-gutter pb-3">
        <ScreenTitle
          title="Insurance schedule"
          subtitle={holdingCount > 0 ? subtitle : undefined}
        />
        {holdingCount === 0 && (
          <EmptyState
            icon={ShieldCheck}
            title="Nothing to list"
            message="The schedule lists what you held on its date, in the locations it covers."
          >
            {ledger.holdings.length > 0 ? (
              <Button
                variant="outline"
                label="Change the options"
                onPress={() => setIsSheetOpen(true)}
              />
            ) : (
              <Button variant="outline" label="Go to Holdings" onPress={navigateToHoldings} />
            )}
          </EmptyState>
        )}
      </View>
      {holdingCount > 0 && (
        <>
          <View className="flex-1 bg-subtle">
            <HtmlView html={html} accessibilityLabel="Schedule preview" />
          </View>
          <ScheduleActions options={options} />
        </>
      )}
      {isSheetOpen && (
        <ScheduleOptionsSheet
          options={options}
          onChange={setOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
