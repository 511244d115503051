import { useQuery } from '@tanstack/react-query';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/TextField';
import { PillGroup } from '@/components/Pills';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { getCompanyOptions } from '@/services/generated/@tanstack/react-query.gen';

import { CATEGORY_APPEARANCES } from '../presentation';
import { ClaimDateField } from './ClaimDateField';
import { type ClaimFormValues, MAX_DESCRIPTION_LENGTH } from './formValues';

type FieldsProps = { form: UseFormReturn<ClaimFormValues> };

function CategoryField({ form }: FieldsProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const company = useQuery(getCompanyOptions());
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const label = t('claims.fields.category');
  // Read on every render: react-hook-form reports only the state that has been read.
  const error = fieldState.error?.message;

  if (company.data) {
    const choices = company.data.claimCategories.map(({ id, names, icon }) => ({
      value: id,
      label: names[locale],
      icon: CATEGORY_APPEARANCES[icon].icon,
    }));
    return (
      <Field label={label} error={error}>
        <PillGroup
          wrap
          label={label}
          choices={choices}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    );
  }
  return company.isFetching ? (
    <Field label={label}>
      <Skeleton>
        <SkeletonBlock height={88} />
      </Skeleton>
    </Field>
  ) : (
    <Field label={label} error={t('common.errors.network')}>
      <TextButton label={t('common.retry')} onPress={company.refetch} />
    </Field>
  );
}

export function ExpenseFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('claims.fields.amount')}
        icon="cash-outline"
        suffix="MYR"
        placeholder="0.00"
        keyboardType="decimal-pad"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('claims.fields.description')}
        placeholder={t('claims.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
      />
      <CategoryField form={form} />
      <ClaimDateField form={form} />
    </>
  );
}
