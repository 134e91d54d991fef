import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { getCalendarDate, parseCalendarDate } from '@/utils/dates';

import type { DatePickerProps, HtmlViewProps, NativeViews } from '../nativeViews';

function IosDatePicker({
  value,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      maximumDate={parseCalendarDate(maximumDate)}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(getCalendarDate(date))}
    />
  );
}

/** Uses the imperative API, because the component resets the dialog's selection on every render. */
function AndroidDatePicker({ value, maximumDate, onChange, onDismiss }: DatePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      maximumDate: parseCalendarDate(maximumDate),
      onValueChange: (_event, date) => handleChange(getCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, maximumDate]);
  return null;
}

function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      incognito
      // A URL outside originWhitelist would open in the browser, so all go to the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}

export const deviceNativeViews: NativeViews = {
  datePickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  HtmlView,
};
