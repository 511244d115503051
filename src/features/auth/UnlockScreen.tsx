import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen, ScrollContent } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useEmployee } from '@/hooks/useEmployee';
import { useServices } from '@/hooks/useServices';
import { setSessionStatus } from '@/store/session';
import { spacing } from '@/theme';

import { useBiometrics } from './useBiometrics';
import { Wordmark } from './Wordmark';

const MAX_FAILURE_COUNT = 3;

export function UnlockScreen() {
  const { t } = useTranslation();
  const { session, store } = useServices();
  const { name, preferredName } = useEmployee();
  const { authenticate } = useBiometrics();
  const [failureCount, setFailureCount] = useState(0);
  const requirePassword = () => store.dispatch(setSessionStatus('passwordRequired'));

  const { mutate: unlock, isPending } = useMutation({
    async mutationFn() {
      const result = await authenticate();
      if (result === 'success') return session.unlock();
      if (result === 'cancelled') return;
      if (result === 'unavailable' || failureCount + 1 >= MAX_FAILURE_COUNT) requirePassword();
      else setFailureCount(failureCount + 1);
    },
    onError: requirePassword,
  });

  useEffect(() => unlock(), [unlock]);

  return (
    <Screen>
      <ScrollContent>
        <Column align="center" style={{ paddingTop: 2 * spacing.xxl }}>
          <Wordmark />
        </Column>
        <Column justify="center" style={{ flexGrow: 1 }}>
          <EmptyState
            icon="finger-print"
            title={t('auth.biometrics.greeting', { name: preferredName || name })}
            message={t('auth.biometrics.unlockMessage')}
          />
        </Column>
        {failureCount > 0 && (
          <Notice
            isAlert
            tone="warning"
            title={t('auth.biometrics.failed', { count: MAX_FAILURE_COUNT - failureCount })}
          />
        )}
        <Button label={t('auth.biometrics.unlock')} isBusy={isPending} onPress={unlock} />
        <Button
          variant="secondary"
          label={t('auth.biometrics.usePassword')}
          requiresNetwork
          onPress={requirePassword}
        />
      </ScrollContent>
    </Screen>
  );
}
