import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps, DatePickerService } from '../datePicker';

/** Dates are in the phone's time zone, because Android reads the bounds in it whatever is passed. */
function createOptions({ mode, value, minimumDate, maximumDate }: DatePickerProps) {
  if (mode === 'time')
    return { mode, timeZoneName: 'UTC', value: new Date(`2000-01-01T${value}Z`) };
  return {
    mode,
    value: dayjs(value).hour(12).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function formatValue(mode: DatePickerProps['mode'], date: Date): string {
  return mode === 'date' ? dayjs(date).format('YYYY-MM-DD') : date.toISOString().slice(11, 16);
}

function InlinePicker(props: DatePickerProps) {
  const { mode, languageTag, colorScheme, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...createOptions(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // iOS takes the hour cycle from the locale, and en-GB has a 24-hour clock.
      locale={mode === 'date' ? languageTag : 'en-GB'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

/** The library's component would reset the user's selection whenever a callback prop changes. */
function DialogPicker(props: DatePickerProps) {
  const { mode, onChange, onDismiss } = props;
  const getOptions = useEffectEvent(() => createOptions(props));
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(formatValue(mode, date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const expoDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
