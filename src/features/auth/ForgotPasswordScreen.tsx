import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/form/FormScreen';
import { Screen, ScrollContent } from '@/components/Screen';
import { useFormErrors } from '@/hooks/useFormErrors';
import { requestPasswordResetMutation } from '@/services/generated/@tanstack/react-query.gen';

import { EmailField } from './EmailField';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { errors } = useFormState({ control: form.control });
  const showErrors = useFormErrors(form, 'auth');
  const reset = useMutation({ ...requestPasswordResetMutation(), onError: showErrors });
  const submitForm = form.handleSubmit((body) => reset.mutate({ body }));

  if (reset.isSuccess) {
    return (
      <Screen title={t('auth.forgot.title')}>
        <ScrollContent>
          <EmptyState
            icon="mail-unread-outline"
            tone="success"
            title={t('auth.forgot.sentTitle')}
            message={t('auth.forgot.sentMessage', { email: reset.variables.body.email.trim() })}
            action={{ label: t('auth.forgot.backToSignIn'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('auth.forgot.title')}
      error={errors.root?.message}
      buttons={
        <Button
          label={t('auth.forgot.send')}
          requiresNetwork
          isBusy={reset.isPending}
          onPress={submitForm}
          style={{ flex: 1 }}
        />
      }
    >
      <AppText color="muted">{t('auth.forgot.introduction')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
