import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { createTextField } from '@/domain/forms/fieldSchemas';
import type { ScheduleOptions } from '@/domain/insurance/schedule';
import { findPreviousSnapshot } from '@/domain/snapshotLookup';
import { useLedger } from '@/hooks/useLedger';
import { useLocationOptions } from '@/hooks/useLocationOptions';
import { useToday } from '@/hooks/useNow';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { labelSchema, type CalendarDate } from '@/types/primitives';
import { addCalendarDays } from '@/utils/dates';
import { toggleValue } from '@/utils/options';

const optionalLabelField = createTextField(labelSchema.optional());

interface ScheduleOptionsSheetProps {
  options: ScheduleOptions;
  onChange: (options: ScheduleOptions) => void;
  onClose: () => void;
}

function ValuationDateField({
  options,
  onChange,
}: Omit<ScheduleOptionsSheetProps, 'onClose'>): ReactElement {
  const { snapshots } = useLedger();
  const today = useToday();
  const [error, setError] = useState<string>();

  function selectDate(date: CalendarDate): void {
    const pastDate =
      date >= today ? null : findPreviousSnapshot(snapshots, addCalendarDays(date, 1))?.date;
    setError(
      pastDate === undefined ? 'Cupel recorded no prices on or before that day.' : undefined,
    );
    if (pastDate !== undefined) onChange({ ...options, pastDate });
  }

  return (
    <DateField
      label="Valuation date"
      isInSheet
      value={options.pastDate ?? today}
      onChange={selectDate}
      error={error}
      hint="For a claim, choose a day before the loss. Cupel uses the last recorded day up to it."
    />
  );
}

export function ScheduleOptionsSheet({
  options,
  onChange,
  onClose,
}: ScheduleOptionsSheetProps): ReactElement {
  const { settings } = useLedger();
  const saveSettings = useSaveSettings();
  const locationOptions = useLocationOptions();
  const [ownerText, setOwnerText] = useState(settings.ownerName ?? '');
  const [policyText, setPolicyText] = useState(settings.policyNumber ?? '');
  const owner = optionalLabelField.safeParse(ownerText);
  const policy = optionalLabelField.safeParse(policyText);

  function saveAndClose(): void {
    if (!owner.success || !policy.success) return;
    if (owner.data !== settings.ownerName || policy.data !== settings.policyNumber) {
      void saveSettings({ ownerName: owner.data, policyNumber: policy.data });
    }
    onClose();
  }

  return (
    <Sheet
      title="Schedule options"
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      {!settings.stealth && (
        <>
          <TextField
            label="Owner's name"
            placeholder="Optional"
            autoCapitalize="words"
            value={ownerText}
            onChangeText={setOwnerText}
            error={owner.error?.issues[0].message}
          />
          <TextField
            label="Policy number"
            placeholder="Optional"
            autoCapitalize="characters"
            value={policyText}
            onChangeText={setPolicyText}
            error={policy.error?.issues[0].message}
          />
        </>
      )}
      <ValuationDateField options={options} onChange={onChange} />
      <Field label="Locations to cover">
        <ChipRow>
          <Chip
            label="All"
            isSelected={options.locationKeys.length === 0}
            onPress={() => onChange({ ...options, locationKeys: [] })}
          />
          <ChipOptions
            options={locationOptions}
            selectedValues={options.locationKeys}
            onPress={(key) =>
              onChange({ ...options, locationKeys: toggleValue(options.locationKeys, key) })
            }
          />
        </ChipRow>
      </Field>
      <RowGroup>
        <ToggleRow
          icon={MapPin}
          title="Print locations"
          isOn={options.hasLocations}
          onChange={(hasLocations) => onChange({ ...options, hasLocations })}
        />
        <ToggleRow
          icon={ReceiptText}
          title="Print purchase details"
          isOn={options.hasPurchases}
          onChange={(hasPurchases) => onChange({ ...options, hasPurchases })}
        />
      </RowGroup>
    </Sheet>
  );
}
