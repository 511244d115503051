import { TextField } from '@/components/form/TextField';
import type { DatePickerProps, DatePickerService } from '@/device/datePicker';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^\d{2}:\d{2}$/ };

function Picker({ mode, value, onChange }: DatePickerProps) {
  return (
    <TextField
      label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'}
      defaultValue={value}
      onChangeText={(text) => VALUE_PATTERNS[mode].test(text) && onChange(text)}
    />
  );
}

export class FakeDatePickerService implements DatePickerService {
  readonly presentation = 'inline';
  readonly Picker = Picker;
}
