import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { getCalendarDate, parseCalendarDate } from '@/utils/dates';

import type { DatePickerProps, HtmlViewProps, NativeViews } from '../nativeViews';

function DatePicker({
  value,
  maximumDate,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseCalendarDate(value)}
      maximumDate={parseCalendarDate(maximumDate)}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(getCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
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
  DatePicker,
  HtmlView,
};
