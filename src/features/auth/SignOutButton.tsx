import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useLocalClockEvents } from '@/features/clock/useLocalClockEvents';
import { useServices } from '@/hooks/useServices';

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  const queuedCount = useLocalClockEvents().queuedEvents.length;
  const label = t('auth.signOut.label');

  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={queuedCount > 0 ? 'cloud-upload-outline' : 'log-out-outline'}
        tone={queuedCount > 0 ? 'warning' : 'danger'}
        title={
          queuedCount > 0
            ? t('auth.signOut.queuedTitle', { count: queuedCount })
            : t('auth.signOut.title')
        }
        message={t(queuedCount > 0 ? 'auth.signOut.queuedMessage' : 'auth.signOut.message')}
        confirm={{ label, variant: 'danger', isBusy: signOut.isPending, onPress: signOut.mutate }}
      />
    </>
  );
}
