import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DatePickerProps } from '@/device/datePicker';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/hooks/useServices';
import type { DateStyle } from '@/i18n/formatters';
import { LANGUAGE_TAGS } from '@/i18n/locales';
import { useTheme } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

type PickerOptions = Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate' | 'onChange'> &
  Partial<Pick<DatePickerProps, 'mode'>>;

type DatePickerSheetProps = PickerOptions & { onClose: () => void };

/** Mount it to open the phone's own picker. */
export function DatePickerSheet({
  mode = 'date',
  onChange,
  onClose,
  ...options
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { locale } = useFormatters();
  const { Picker, presentation } = useDevice().datePicker;
  const pickerProps = {
    ...options,
    mode,
    languageTag: LANGUAGE_TAGS[locale],
    colorScheme: scheme,
    accentColor: colors.accent,
    onDismiss: onClose,
  };

  if (presentation === 'dialog') {
    return (
      <Picker
        {...pickerProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(mode === 'date' ? 'common.chooseDate' : 'common.chooseTime')}
    >
      <Column align="center">
        <Picker {...pickerProps} onChange={onChange} />
      </Column>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

type DateFieldProps = FieldProps & PickerOptions & { dateStyle?: DateStyle };

/** `value` is `YYYY-MM-DD`, or `HH:MM` with `mode="time"`. */
export function DateField({ label, error, hint, dateStyle = 'full', ...options }: DateFieldProps) {
  const styles = useFieldStyles();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isTime = options.mode === 'time';
  const text = isTime ? options.value : formatDate(options.value, dateStyle);

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Icon name={isTime ? 'time-outline' : 'calendar-outline'} size={19} color="muted" />
        <Column fill>
          <AppText>{text}</AppText>
        </Column>
      </Touchable>
      {isOpen && <DatePickerSheet {...options} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
