import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeatureName, useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { ScreenFooter } from '../Screen';
import { showToast } from '../Toast';
import { isConflict } from './isConflict';

type CancellationFooterProps = {
  cancelRequest: () => Promise<unknown>;
  texts: Record<'action' | 'title' | 'message' | 'confirm' | 'keep' | 'done', string>;
  /** The query tags that a cancellation changes. */
  tags: readonly string[];
  /** Whose `errors` strings word a refusal. */
  feature: FeatureName;
};

/** Lets the owner cancel a waiting request after a confirmation. For the `footer` of its screen. */
export function CancellationFooter({
  cancelRequest,
  texts,
  tags,
  feature,
}: CancellationFooterProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages(feature);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: cancelRequest,
    onSettled: useInvalidateTags(tags),
    onSuccess() {
      setIsConfirming(false);
      showToast({ title: texts.done });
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
        label={texts.action}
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
        title={texts.title}
        message={texts.message}
        cancelLabel={texts.keep}
        confirm={{
          label: texts.confirm,
          variant: 'danger',
          requiresNetwork: true,
          isBusy: cancellation.isPending,
          onPress: () => cancellation.mutate(),
        }}
      >
        {cancellation.error && (
          <Notice isAlert tone="danger" title={getErrorMessage(cancellation.error)} />
        )}
      </ConfirmSheet>
    </ScreenFooter>
  );
}
