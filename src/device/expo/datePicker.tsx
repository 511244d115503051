import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps, DatePickerService } from '../datePicker';

// The picker runs in UTC, so the chosen date is the same in every phone time zone.
const createUtcDate = (date: string, time: string) => new Date(`${date}T${time}:00Z`);

function Picker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const isDate = mode === 'date';
  const iosDisplay = isDate ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      timeZoneName="UTC"
      value={isDate ? createUtcDate(value, '12:00') : createUtcDate('2000-01-01', value)}
      minimumDate={minimumDate ? createUtcDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? createUtcDate(maximumDate, '23:59') : undefined}
      is24Hour
      // iOS takes the hour cycle from the locale, and en-GB has a 24-hour clock.
      locale={isDate ? props.languageTag : 'en-GB'}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      // Android reopens its dialog when this function changes, so it must not depend on `props`.
      onValueChange={(_event, date) =>
        onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16))
      }
      onDismiss={props.onDismiss}
    />
  );
}

export const expoDatePicker: DatePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
