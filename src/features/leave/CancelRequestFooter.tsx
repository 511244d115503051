import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { isConflict } from '@/components/review/isConflict';
import { ScreenFooter } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { cancelLeaveRequestMutation } from '@/services/generated/@tanstack/react-query.gen';

import { LEAVE_TAGS } from './queryTags';

export function CancelRequestFooter({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages('leave');
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    ...cancelLeaveRequestMutation(),
    onSettled: useInvalidateTags(LEAVE_TAGS),
    onSuccess() {
      setIsConfirming(false);
      showToast({ title: t('leave.cancel.done') });
    },
    onError(error) {
      if (!isConflict(error)) return;
      setIsConfirming(false);
      showToast({ tone: 'warning', title: t('approvals.alreadyDecided') });
    },
  });

  function openConfirmation() {
    cancellation.reset();
    setIsConfirming(true);
  }

  return (
    <ScreenFooter>
      <Button
        variant="danger"
        label={t('leave.cancel.action')}
        requiresNetwork
        isDisabled={cancellation.isSuccess}
        onPress={openConfirmation}
        style={{ flex: 1 }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="close-circle-outline"
        tone="danger"
        title={t('leave.cancel.title')}
        message={t('leave.cancel.message')}
        cancelLabel={t('leave.cancel.keep')}
        confirm={{
          label: t('leave.cancel.confirm'),
          variant: 'danger',
          requiresNetwork: true,
          isBusy: cancellation.isPending,
          onPress: () => cancellation.mutate({ path: { id: requestId } }),
        }}
      >
        {cancellation.error && (
          <Notice isAlert tone="danger" title={getErrorMessage(cancellation.error)} />
        )}
      </ConfirmSheet>
    </ScreenFooter>
  );
}
