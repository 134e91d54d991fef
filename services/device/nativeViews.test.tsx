import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { deviceNativeViews } from './nativeViews';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const { DatePicker, HtmlView } = deviceNativeViews;

function buildPicker(onChange = jest.fn()) {
  return (
    <DatePicker
      value="2025-03-14"
      maximumDate="2027-01-08"
      accentColor="green"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('DatePicker', () => {
  it('reports the local calendar date', () => {
    const onChange = jest.fn();
    render(buildPicker(onChange));
    const [[nativeProps]] = (
      (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open) as jest.Mock
    ).mock.calls;

    nativeProps.onValueChange({}, new Date(2025, 0, 1, 0, 5));

    expect(onChange).toHaveBeenCalledWith('2025-01-01');
  });

  it("does not reopen Android's dialog on a render", () => {
    render(buildPicker()).rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('HtmlView', () => {
  it('turns scripts off', () => {
    render(<HtmlView html="<p>" accessibilityLabel="Preview" />);

    expect(WebView).toHaveBeenCalledWith(
      expect.objectContaining({ javaScriptEnabled: false }),
      undefined,
    );
  });
});
