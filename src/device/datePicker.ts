import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` in date mode and `HH:MM` in time mode. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
};

export interface DatePickerService {
  /** A `dialog` opens itself and reports one value; an `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
