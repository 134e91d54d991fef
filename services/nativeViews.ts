import type { ComponentType } from 'react';

import type { CalendarDate } from '@/types/primitives';

export interface DatePickerProps {
  value: CalendarDate;
  maximumDate: CalendarDate;
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a `dialog` picker closes without a choice. */
  onDismiss: () => void;
}

export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}

export interface NativeViews {
  /** An `inline` picker is a view (iOS). A `dialog` picker opens when it mounts (Android). */
  datePickerPresentation: 'inline' | 'dialog';
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent with a zoomable document. Scripts, navigation and network access are off. */
  HtmlView: ComponentType<HtmlViewProps>;
}
