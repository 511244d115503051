import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushRegistration } from '@/device/push';
import { useBiometrics } from '@/features/auth/useBiometrics';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDevice } from '@/hooks/useServices';
import { postDeviceTokenOnce } from '@/services/deviceToken';
import { invalidateTags } from '@/services/queryClient';
import { MINUTE_MS } from '@/utils/dates';

import { INBOX_TAGS } from './targets';

const POLL_INTERVAL_MS = MINUTE_MS;
const REGISTRATION_KEY = [{ device: 'push' }];

/** Checks again whenever the app returns to the foreground, perhaps from the phone's settings. */
export function usePushStatus(): PushRegistration['status'] | undefined {
  const { t } = useTranslation();
  const { push } = useDevice();
  const isOfferPending = useAppSelector((state) => state.session.isBiometricsOfferPending);
  const { isAvailable: hasBiometrics } = useBiometrics();

  const { data: registration } = useQuery({
    queryKey: REGISTRATION_KEY,
    async queryFn({ client }): Promise<PushRegistration> {
      const result = await push.register({
        channelName: t('notifications.title'),
        // Closing the prompt refocuses the app, which must not prompt again.
        canPrompt: client.getQueryData(REGISTRATION_KEY) === undefined,
      });
      if (result.status !== 'registered') return result;
      return postDeviceTokenOnce(result.deviceToken).then(
        () => result,
        () => ({ status: 'unavailable' }),
      );
    },
    // The system's prompt waits for the answer to the offer of biometrics.
    enabled: !isOfferPending || hasBiometrics === false,
    staleTime: 0,
    refetchOnMount: false,
    meta: { persist: false },
  });
  return registration?.status;
}

/** Registers the phone for pushes, and polls the inbox for as long as that fails. */
export function usePushRegistration(): void {
  const queryClient = useQueryClient();
  const { push } = useDevice();
  const status = usePushStatus();

  useEffect(
    () =>
      push.onTokenChange(({ token }) => {
        // Reading the token also reports it, which must not start another registration.
        const registration = queryClient.getQueryData<PushRegistration>(REGISTRATION_KEY);
        if (registration?.status !== 'registered' || registration.deviceToken.token === token)
          return;
        void queryClient.refetchQueries({ queryKey: REGISTRATION_KEY }, { cancelRefetch: false });
      }),
    [push, queryClient],
  );

  useEffect(() => {
    if (status === undefined || status === 'registered') return;
    const timer = setInterval(() => void invalidateTags(queryClient, INBOX_TAGS), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, queryClient]);
}
