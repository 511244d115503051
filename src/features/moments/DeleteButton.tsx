import { useMutation } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useEmployee } from '@/hooks/useEmployee';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { getApiError } from '@/services/apiErrors';

type DeleteButtonProps = {
  kind: 'deletePost' | 'deleteComment';
  authorId: string;
  deleteRecord: () => Promise<unknown>;
  onDeleted: () => void;
};

/** Asks, then deletes. It is drawn only for the record's author and for admins. */
export function DeleteButton({ kind, authorId, deleteRecord, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation();
  const viewer = useEmployee();
  const { getErrorMessage } = useErrorMessages('moments');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      deleteRecord().catch((error: unknown) => {
        // Someone else, or an attempt whose response was lost, has already deleted it.
        if (getApiError(error)?.status !== HttpStatusCode.NotFound) throw error;
      }),
    onSuccess() {
      setIsConfirming(false);
      onDeleted();
    },
  });
  if (viewer.id !== authorId && viewer.role !== 'admin') return null;

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t(`moments.${kind}.label`)}
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-outline"
        tone="danger"
        title={t(`moments.${kind}.title`)}
        message={t(`moments.${kind}.message`)}
        confirm={{
          label: t('common.delete'),
          variant: 'danger',
          requiresNetwork: true,
          isBusy: deletion.isPending,
          onPress: deletion.mutate,
        }}
      >
        {deletion.error && <Notice isAlert tone="danger" title={getErrorMessage(deletion.error)} />}
      </ConfirmSheet>
    </>
  );
}
