import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Note } from '@/components/ui/Note';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { YEAR_STARTS } from '@/constants/disposals';
import type { DisposalYear } from '@/domain/disposalLog';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/hooks/useLedger';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { buildOptions } from '@/utils/options';

const YEAR_START_OPTIONS = buildOptions(YEAR_STARTS, {
  '01-01': '1 January',
  '04-06': '6 April',
  '07-01': '1 July',
});

export function YearSummary({ years }: { years: DisposalYear[] }): ReactElement {
  const formatter = useFormatter();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <Section title="All years">
        <RowGroup>
          {years.flatMap(({ label, totals }) =>
            totals.map(({ currency, proceeds, realisedGain }) => (
              <DetailRow
                key={`${label} ${currency}`}
                label={`${label} · ${formatter.formatMoney(proceeds, currency)} proceeds`}
                value={formatter.formatGain(realisedGain, currency)}
              />
            )),
          )}
        </RowGroup>
      </Section>
      <Card>
        <SelectRow
          icon={CalendarRange}
          label="Year starts on"
          options={YEAR_START_OPTIONS}
          value={settings.yearStart}
          onChange={(yearStart) => saveSettings({ yearStart })}
        />
      </Card>
      <Note>This is a record, not a tax calculation.</Note>
    </>
  );
}
