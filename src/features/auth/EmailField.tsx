import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '@/components/form/TextField';

type EmailFieldProps<Values extends FieldValues> = TextInputProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      rules={{ required: t('auth.emailRequired') }}
      label={t('auth.email')}
      icon="mail-outline"
      placeholder={t('auth.emailPlaceholder')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
