import { useQuery } from '@tanstack/react-query';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pills';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getCompanyOptions,
  listRecentTripsOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Trip } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { computeMileageAmount, parseHundredths } from '../amounts';
import { useClaimLabels } from '../presentation';
import { ClaimDateField } from './ClaimDateField';
import {
  type ClaimFormValues,
  findDistanceError,
  MAX_DESCRIPTION_LENGTH,
  MAX_PLACE_LENGTH,
} from './formValues';

type FieldsProps = { form: UseFormReturn<ClaimFormValues> };

function RecentTrips({ form }: FieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatKilometres } = useClaimLabels();
  const { data: trips = [] } = useQuery(listRecentTripsOptions());
  if (trips.length === 0) return null;

  function applyTrip(trip: Trip) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('fromPlace', trip.fromPlace, options);
    form.setValue('toPlace', trip.toPlace, options);
    form.setValue('distanceKm', String(trip.distanceKm), options);
    // A purpose that the user typed is kept; one from another suggestion is replaced.
    const purpose = form.getValues('description');
    if (purpose === '' || trips.some(({ description }) => description === purpose)) {
      form.setValue('description', trip.description, options);
    }
  }

  return (
    <Field label={t('claims.form.recentTrips')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.trips}
        contentContainerStyle={styles.tripsContent}
      >
        {trips.map((trip) => {
          const label = `${trip.fromPlace} → ${trip.toPlace} · ${formatKilometres(trip.distanceKm)}`;
          return (
            <Pill key={label} icon="time-outline" label={label} onPress={() => applyTrip(trip)} />
          );
        })}
      </ScrollView>
    </Field>
  );
}

function LiveAmount({ form }: FieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { formatKilometres } = useClaimLabels();
  const rate = useQuery(getCompanyOptions()).data?.mileageRate;
  const distanceText = useWatch({ control: form.control, name: 'distanceKm' });
  if (!rate) return null;

  const hundredths = findDistanceError(distanceText) ? null : parseHundredths(distanceText);
  const minorUnits = computeMileageAmount(hundredths ?? 0, rate.minorUnits);
  return (
    <Row accessible wrap gap="sm" justify="space-between" aria-live="polite" style={styles.amount}>
      <Column>
        <AppText variant="bodyStrong" tone="accent">
          {t('claims.form.total')}
        </AppText>
        <AppText variant="small" tone="accent">
          {hundredths
            ? `${formatKilometres(hundredths / 100)} × ${formatMoney(rate)}`
            : t('claims.form.rate', { rate: formatMoney(rate) })}
        </AppText>
      </Column>
      <AppText variant="title" tone="accent">
        {formatMoney({ ...rate, minorUnits })}
      </AppText>
    </Row>
  );
}

export function MileageFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const getChainProps = (nextName: keyof ClaimFormValues) =>
    ({
      control: form.control,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    }) as const;
  const placeProps = { maxLength: MAX_PLACE_LENGTH, autoCapitalize: 'words' } as const;

  return (
    <>
      <RecentTrips form={form} />
      <ClaimDateField form={form} />
      <FormTextField
        name="fromPlace"
        label={t('claims.fields.from')}
        icon="radio-button-on"
        {...placeProps}
        {...getChainProps('toPlace')}
      />
      <FormTextField
        name="toPlace"
        label={t('claims.fields.to')}
        icon="location-outline"
        {...placeProps}
        {...getChainProps('distanceKm')}
      />
      <FormTextField
        name="distanceKm"
        label={t('claims.fields.distance')}
        icon="speedometer-outline"
        suffix={t('claims.form.distanceUnit')}
        keyboardType="decimal-pad"
        {...getChainProps('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('claims.fields.purpose')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
      />
      <LiveAmount form={form} />
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  trips: { marginHorizontal: -spacing.lg },
  tripsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  amount: {
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: tones.accent.background,
  },
}));
