import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button, TextButton } from '@/components/Button';
import { FormTextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useServices } from '@/hooks/useServices';
import type { CredentialsRequest } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { EmailField } from './EmailField';
import { LanguagePicker } from './LanguagePicker';
import { QueuedEventsNotice } from './QueuedEventsNotice';
import { Wordmark } from './Wordmark';

/** Keeps the Sign in button visible between the password field and the keyboard. */
const KEYBOARD_OFFSET = 140;

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const { session } = useServices();
  const { getErrorMessage } = useErrorMessages('auth');
  const { employee: lockedEmployee, hasExpired } = useAppSelector((state) => state.session);
  const { control, handleSubmit, setFocus, getValues } = useForm<CredentialsRequest>({
    defaultValues: { email: lockedEmployee?.email ?? '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: (values: CredentialsRequest) => session.signIn(values),
  });
  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Wordmark />
        <Column gap="xs" style={styles.introduction}>
          <AppText role="heading" variant="display" style={styles.heading}>
            {t('auth.welcome')}
          </AppText>
          <AppText color="muted">
            {t(lockedEmployee ? 'auth.passwordFallback' : 'auth.subtitle')}
          </AppText>
        </Column>
        {hasExpired && !signIn.error && (
          <Notice isAlert tone="info" title={t('auth.sessionExpired')} />
        )}
        {signIn.error ? (
          <Notice isAlert tone="danger" title={getErrorMessage(signIn.error)} />
        ) : (
          <QueuedEventsNotice />
        )}
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Column>
          <FormTextField
            control={control}
            name="password"
            rules={{ required: t('auth.passwordRequired') }}
            label={t('auth.password')}
            icon="lock-closed-outline"
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => void submitForm()}
          />
          <Column align="flex-end" style={styles.forgotLink}>
            <TextButton
              label={t('auth.forgot.link')}
              onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            />
          </Column>
          <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={submitForm} />
        </Column>
        <AppText variant="small" color="muted" align="center">
          {t('auth.providedByHr')}
        </AppText>
        <Column align="center" justify="flex-end" style={styles.languages}>
          <LanguagePicker />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: 24, paddingTop: '14%' },
  introduction: { marginTop: spacing.xl, marginBottom: spacing.sm },
  heading: { fontSize: 32, fontVariant: [] },
  languages: { flexGrow: 1, marginHorizontal: -spacing.lg },
  forgotLink: { marginVertical: spacing.xs },
});
