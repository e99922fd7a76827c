import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/platform/controls';
import {
  getTimePart,
  joinDateAndTime,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '@/utils/localDate';

type Mode = DateTimePickerProps['mode'];

/** A day without a daylight-saving transition, so that every wall-clock time exists on it. */
const REFERENCE_DATE = '2001-01-10';

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

function toPickerValue(mode: Mode, value: string): Date {
  return toInstant(
    mode === 'date' ? joinDateAndTime(value, '12:00') : joinDateAndTime(REFERENCE_DATE, value),
  );
}

function fromPickerValue(mode: Mode, date: Date): string {
  return mode === 'date' ? toLocalDate(date) : getTimePart(toLocalDateTime(date));
}

function toMaximumDate(maximumDate: string | undefined): Date | undefined {
  return maximumDate === undefined ? undefined : toInstant(joinDateAndTime(maximumDate, '23:59'));
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerValue(mode, props.value),
      maximumDate: toMaximumDate(props.maximumDate),
      is24Hour: props.uses24HourClock,
      firstDayOfWeek: props.firstWeekday,
      startOnYearSelection: mode === 'date',
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => props.onConfirm(fromPickerValue(mode, date)),
      onDismiss: props.onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, DialogFrame } = props;
  const [date, setDate] = useState(() => toPickerValue(mode, props.value));
  // The spinner takes its hour cycle from the locale alone.
  const englishTimeLocale = props.uses24HourClock ? 'en-GB' : 'en-US';
  const isEnglishTime = mode === 'time' && props.localeTag.startsWith('en');
  return (
    <DialogFrame
      title={props.title}
      onCancel={props.onCancel}
      onConfirm={() => props.onConfirm(fromPickerValue(mode, date))}
    >
      <NativePicker
        mode={mode}
        // Only the spinner follows `locale` reliably.
        display="spinner"
        value={date}
        maximumDate={toMaximumDate(props.maximumDate)}
        locale={isEnglishTime ? englishTimeLocale : props.localeTag}
        themeVariant={props.isDark ? 'dark' : 'light'}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.spinner}
      />
    </DialogFrame>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
