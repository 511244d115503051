import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { showToast } from '@/components/Toast';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormErrors } from '@/hooks/useFormErrors';
import { useServices } from '@/hooks/useServices';
import { changePasswordMutation } from '@/services/generated/@tanstack/react-query.gen';
import { updateSessionEmployee } from '@/store/session';

/** Opened from Profile, and the only screen while the account has a one-time password. */
export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, session } = useServices();
  const { mustChangePassword } = useEmployee();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { errors } = useFormState({ control: form.control });
  const showErrors = useFormErrors(form, 'auth');
  const change = useMutation({
    ...changePasswordMutation(),
    onError: showErrors,
    onSuccess() {
      showToast({ title: t('auth.change.saved') });
      if (mustChangePassword) store.dispatch(updateSessionEmployee({ mustChangePassword: false }));
      else if (navigation.isFocused()) navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit((body) => {
    // The keyboard's Done key stays enabled while the button is busy.
    if (!change.isPending) change.mutate({ body });
  });
  const rules = { required: t('common.errors.required') };

  return (
    <FormScreen
      title={t(mustChangePassword ? 'auth.change.oneTimeTitle' : 'auth.change.title')}
      hasBackButton={!mustChangePassword}
      error={errors.root?.message}
      buttons={
        <>
          {mustChangePassword && (
            <Button
              variant="secondary"
              label={t('auth.signOut.label')}
              onPress={() => session.signOut()}
            />
          )}
          <Button
            label={t('common.save')}
            requiresNetwork
            isBusy={change.isPending}
            onPress={submitForm}
            style={{ flex: 1 }}
          />
        </>
      }
    >
      <AppText color="muted">
        {t(mustChangePassword ? 'auth.change.oneTimeIntroduction' : 'auth.change.introduction')}
      </AppText>
      <FormTextField
        control={form.control}
        name="currentPassword"
        rules={rules}
        label={t(
          mustChangePassword ? 'auth.change.oneTimePassword' : 'auth.change.currentPassword',
        )}
        icon="key-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={rules}
        label={t('auth.change.newPassword')}
        hint={t('auth.change.hint')}
        icon="lock-closed-outline"
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
