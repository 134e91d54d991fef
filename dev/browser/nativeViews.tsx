import { FONT_FAMILIES } from '@/constants/theme';
import type { DatePickerProps, HtmlViewProps, NativeViews } from '@/services/nativeViews';
import type { ReactElement } from 'react';

function DatePicker({ value, maximumDate, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ font: `16px ${FONT_FAMILIES.regular}`, padding: 12 }}
    />
  );
}

/** A frame ignores the document's viewport width, so it is scaled to fit as a web view would. */
function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  const viewportWidth = Number(/content="width=(\d+)/.exec(html)?.[1] ?? window.innerWidth);
  const scale = window.innerWidth / viewportWidth;
  return (
    <div style={{ flex: 1, overflow: 'hidden', position: 'relative' }}>
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox=""
        style={{
          position: 'absolute',
          border: 0,
          width: viewportWidth,
          height: `${100 / scale}%`,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </div>
  );
}

export const browserNativeViews: NativeViews = {
  datePickerPresentation: 'inline',
  DatePicker,
  HtmlView,
};
