import type { DatePickerProps, HtmlViewProps, NativeViews } from '@/services/nativeViews';
import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';

function DatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onChange} />;
}

/** Renders the document's text content, so that text queries cover it. */
function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  const textContent = html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ');
  return <Text accessibilityLabel={accessibilityLabel}>{textContent}</Text>;
}

export const testNativeViews: NativeViews = {
  datePickerPresentation: 'dialog',
  DatePicker,
  HtmlView,
};
