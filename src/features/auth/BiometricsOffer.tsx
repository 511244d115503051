import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { setBiometricsEnabled } from '@/store/session';

import { useBiometrics } from './useBiometrics';

export function BiometricsOffer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPending = useAppSelector((state) => state.session.isBiometricsOfferPending);
  const { isAvailable, setEnabled } = useBiometrics();
  return (
    <ConfirmSheet
      isOpen={isPending && isAvailable === true}
      onClose={() => dispatch(setBiometricsEnabled(false))}
      icon="finger-print"
      title={t('auth.biometrics.offerTitle')}
      message={t('auth.biometrics.offerMessage')}
      confirm={{ label: t('auth.biometrics.turnOn'), onPress: () => setEnabled(true) }}
      cancelLabel={t('common.notNow')}
    />
  );
}
