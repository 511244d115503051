import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { cancelCorrectionMutation } from '@/services/generated/@tanstack/react-query.gen';

import { CORRECTION_TAGS } from './correctionTags';

export function CancelCorrectionButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages('attendance');
  const invalidateQueries = useInvalidateTags(CORRECTION_TAGS);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    ...cancelCorrectionMutation(),
    onSuccess: () => showToast({ title: t('attendance.corrections.cancel.done') }),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
    onSettled: invalidateQueries,
  });

  function cancelCorrection() {
    setIsConfirming(false);
    cancellation.mutate({ path: { id } });
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('attendance.corrections.cancel.button')}
        requiresNetwork
        isBusy={cancellation.isPending}
        isDisabled={cancellation.isSuccess}
        onPress={() => setIsConfirming(true)}
        style={{ flex: 1 }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="close-circle-outline"
        tone="danger"
        title={t('attendance.corrections.cancel.title')}
        message={t('attendance.corrections.cancel.message')}
        confirm={{
          variant: 'danger',
          label: t('attendance.corrections.cancel.confirm'),
          requiresNetwork: true,
          onPress: cancelCorrection,
        }}
        cancelLabel={t('attendance.corrections.cancel.keep')}
      />
    </>
  );
}
