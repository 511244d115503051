import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { useFailureToast } from '@/components/form/useFailureToast';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { showToast } from '@/components/Toast';
import { useFormErrors } from '@/hooks/useFormErrors';
import { getProfileOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { Profile } from '@/services/generated/types.gen';

import { useSaveProfile } from './useSaveProfile';

const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
const NAME_PROPS = { icon: 'person-outline', autoCapitalize: 'words', autoCorrect: false } as const;
const PHONE_PROPS = { icon: 'call-outline', keyboardType: 'phone-pad', maxLength: 30 } as const;

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      preferredName: profile.preferredName,
      phone: profile.formattedPhone,
      emergencyContactName: profile.emergencyContactName,
      emergencyContactPhone: profile.formattedEmergencyContactPhone,
    },
  });
  const { errors, isDirty } = useFormState({ control: form.control });
  const showErrors = useFormErrors(form, 'profile');
  const showFailureToast = useFailureToast(t('profile.contact.editTitle'), 'profile');
  const save = useMutation({
    mutationFn: useSaveProfile(),
    onSuccess: () => showToast({ title: t('profile.contact.saved') }),
    onError(error) {
      showErrors(error);
      showFailureToast(error);
    },
  });
  const submitForm = form.handleSubmit((values) => save.mutate(values));

  return (
    <FormScreen
      title={t('profile.contact.editTitle')}
      error={errors.root?.message}
      isSaving={save.isPending}
      isSaved={save.isSuccess}
      hasUnsavedChanges={isDirty}
      buttons={
        <Button
          label={t('common.save')}
          requiresNetwork
          isBusy={save.isPending}
          onPress={submitForm}
          style={{ flex: 1 }}
        />
      }
    >
      <FormTextField
        {...NAME_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="preferredName"
        label={t('profile.contact.preferredName')}
        hint={t('profile.contact.preferredNameHint')}
        maxLength={40}
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...PHONE_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="phone"
        label={t('profile.contact.phone')}
        hint={t('profile.contact.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={() => form.setFocus('emergencyContactName')}
      />
      <SectionLabel label={t('profile.contact.emergency')} />
      <FormTextField
        {...NAME_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="emergencyContactName"
        label={t('profile.contact.emergencyName')}
        maxLength={120}
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('emergencyContactPhone')}
      />
      <FormTextField
        {...PHONE_PROPS}
        control={form.control}
        name="emergencyContactPhone"
        label={t('profile.contact.emergencyPhone')}
        autoComplete="off"
        returnKeyType="done"
      />
      <Notice tone="neutral" icon="lock-closed-outline" title={t('profile.contact.privacy')} />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useQuery(getProfileOptions());
  if (profile.data) return <ProfileForm profile={profile.data} />;
  return (
    <Screen title={t('profile.contact.editTitle')}>
      <ScrollContent>
        <QueryFallback query={profile} />
      </ScrollContent>
    </Screen>
  );
}
