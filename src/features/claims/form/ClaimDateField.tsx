import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { useToday } from '@/hooks/useNow';

import type { ClaimFormValues } from './formValues';

export function ClaimDateField({ form }: { form: UseFormReturn<ClaimFormValues> }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  return (
    <DateField
      label={t('claims.fields.date')}
      value={field.value}
      maximumDate={today}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
