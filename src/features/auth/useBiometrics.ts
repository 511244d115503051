import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BiometricResult } from '@/device/biometrics';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { updateProfile } from '@/services/generated/sdk.gen';
import { setBiometricsEnabled } from '@/store/session';

export function useBiometrics() {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const isEnabled = useAppSelector((state) => state.session.isBiometricsEnabled);
  const { data: isAvailable } = useQuery({
    queryKey: [{ device: 'biometrics' }],
    queryFn: () => device.biometrics.isAvailable(),
    networkMode: 'always',
    meta: { persist: false },
  });

  function authenticate(): Promise<BiometricResult> {
    return device.biometrics.authenticate({
      message: t('auth.biometrics.prompt'),
      cancelLabel: t('common.cancel'),
    });
  }

  /** Turning biometrics on needs a successful check first. */
  async function setEnabled(biometricEnabled: boolean): Promise<void> {
    if (biometricEnabled && (await authenticate()) !== 'success') return;
    store.dispatch(setBiometricsEnabled(biometricEnabled));
    // The phone's value decides; the server's copy is informational, so a failure is ignored.
    await updateProfile({ body: { biometricEnabled }, throwOnError: false });
  }

  return { isAvailable, isEnabled, authenticate, setEnabled };
}
