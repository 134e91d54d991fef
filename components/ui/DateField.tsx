import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCloseOnLock } from '@/hooks/useLock';
import { useToday } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { CalendarDate } from '@/types/primitives';
import { formatDate } from '@/utils/dates';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateFieldProps extends FieldProps {
  /** Null is displayed as "Unknown". */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Opens an inline picker under the field. iOS cannot dismiss two stacked sheets at once. */
  isInSheet?: boolean;
}

function DatePrompt({
  label,
  value,
  onChange,
  onClose,
  isInSheet,
}: DateFieldProps & { onClose: () => void }): ReactElement {
  const { DatePicker, datePickerPresentation } = useServices().nativeViews;
  const today = useToday();
  const [draftDate, setDraftDate] = useState(value ?? today);
  const pickerProps = {
    value: draftDate,
    maximumDate: today,
    accentColor: usePalette().link,
    onDismiss: onClose,
  };
  useCloseOnLock(onClose);

  function submitDate(date: CalendarDate): void {
    onClose();
    if (date !== value) onChange(date);
  }

  if (datePickerPresentation === 'dialog') {
    return <DatePicker {...pickerProps} onChange={submitDate} />;
  }

  const picker = (
    <>
      <View className="items-center">
        <DatePicker {...pickerProps} onChange={setDraftDate} />
      </View>
      <Button label="Use this date" onPress={() => submitDate(draftDate)} />
    </>
  );
  return isInSheet ? (
    picker
  ) : (
    <Sheet title={label} onClose={onClose}>
      {picker}
    </Sheet>
  );
}

export function DateField(props: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, hint, error, value } = props;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueText={value ? formatDate(value) : 'Unknown'}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePrompt {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
