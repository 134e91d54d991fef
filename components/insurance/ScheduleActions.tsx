import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Note } from '@/components/ui/Note';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { buildSchedule, type ScheduleOptions } from '@/domain/insurance/schedule';
import { renderSchedule } from '@/domain/insurance/scheduleHtml';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { useServices } from '@/hooks/useServices';
import { useSystemSheets } from '@/hooks/useSystemSheets';

export function ScheduleActions({ options }: { options: ScheduleOptions }): ReactElement {
  const { printer, clock } = useServices();
  const { openPrintSheet, openShareSheet } = useSystemSheets();
  const formatter = useUnmaskedFormatter();
  const ledger = useLedger();

  function createPdf(): Promise<string> {
    const schedule = buildSchedule(ledger, options, clock.getNow());
    const { html } = renderSchedule(schedule, { formatter, spotFormatter: formatter });
    return printer.createPdf(html, `insurance-schedule-${schedule.valuationDate}.pdf`);
  }

  const [printSchedule, isPrinting] = useAsyncAction(
    async () => openPrintSheet(await createPdf()),
    "Couldn't print the schedule. Try again.",
  );
  const [shareSchedule, isSharing] = useAsyncAction(
    async () => openShareSheet(await createPdf(), 'pdf'),
    "Couldn't make the PDF. Try again.",
  );

  return (
    <ScreenFooter>
      {ledger.settings.stealth && <Note>The printout and the PDF show the real figures.</Note>}
      <Columns>
        <Button
          variant="outline"
          icon={Printer}
          label="Print"
          isBusy={isPrinting}
          isDisabled={isSharing}
          onPress={printSchedule}
        />
        <Button
          icon={Share}
          label="Share PDF"
          isBusy={isSharing}
          isDisabled={isPrinting}
          onPress={shareSchedule}
        />
      </Columns>
    </ScreenFooter>
  );
}
