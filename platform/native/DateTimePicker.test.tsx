import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/platform/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

/** Returns the options that reached the library, and a function that picks and confirms a date. */
function openPicker(props) {
  render(
    <DateTimePicker
      title="Start"
      confirmLabel="Fertig"
      cancelLabel="Abbrechen"
      localeTag="de"
      uses24HourClock
      firstWeekday={1}
      isDark
      DialogFrame="DialogFrame"
      {...props}
    />,
  );
  const options = isAndroid
    ? DateTimePickerAndroid.open.mock.calls.at(-1)[0]
    : screen.UNSAFE_getByType('NativePicker').props;
  function pickDate(date) {
    act(() => options.onValueChange({}, date));
    if (!isAndroid) screen.UNSAFE_getByType('DialogFrame').props.onConfirm();
  }
  return { options, pickDate };
}

test('opens in the language of the app as far as the platform takes one', () => {
  const { options } = openPicker({ mode: 'time', value: '14:30' });

  expect(options).toMatchObject(
    isAndroid
      ? {
          is24Hour: true,
          positiveButton: { label: 'Fertig' },
          negativeButton: { label: 'Abbrechen' },
        }
      : { display: 'spinner', locale: 'de', themeVariant: 'dark' },
  );
});

test('returns a time as wall-clock text', () => {
  const onConfirm = jest.fn();

  openPicker({ mode: 'time', value: '14:30', onConfirm }).pickDate(new Date(2001, 0, 10, 9, 5));

  expect(onConfirm).toHaveBeenCalledWith('09:05');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'returns an unchanged date in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const onConfirm = jest.fn();
    const { options, pickDate } = openPicker({ mode: 'date', value: '1991-03-01', onConfirm });

    pickDate(options.value);

    expect(onConfirm).toHaveBeenCalledWith('1991-03-01');
  },
);
