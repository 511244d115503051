import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { ScreenFooter } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import {
  copyClaimMutation,
  deleteClaimMutation,
  submitClaimMutation,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Claim } from '@/services/generated/types.gen';

import { convertDraftToValues, findErrorCodes } from '../form/formValues';
import { useStoredInput } from '../form/useUnsavedInput';
import { CLAIM_TAGS, useClaimCacheUpdate } from '../queries';
import { useClaimFeedback } from './useClaimFeedback';

export function DraftFooter({ draft }: { draft: Claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportSuccess, reportFailure } = useClaimFeedback();
  // Edits that are only on the phone would be missing from the submitted claim.
  const { value: unsavedInput } = useStoredInput(draft.id);
  const submission = useMutation({
    ...submitClaimMutation(),
    onSuccess: (claim) => reportSuccess(claim, t('claims.results.submitted')),
    onError: reportFailure,
  });

  function submitOrComplete() {
    const codes = findErrorCodes(convertDraftToValues(draft), {
      intent: 'submit',
      receiptCount: draft.receipts.length,
    });
    const isReady = Object.keys(codes).length === 0 && !unsavedInput;
    if (isReady) submission.mutate({ path: { id: draft.id } });
    else navigation.navigate('EditClaim', { id: draft.id, showsErrors: true });
  }

  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('claims.detail.edit')}
        isDisabled={submission.isPending}
        onPress={() => navigation.navigate('EditClaim', { id: draft.id })}
      />
      <Button
        label={t('claims.form.submit')}
        requiresNetwork
        isBusy={submission.isPending}
        onPress={submitOrComplete}
        style={{ flex: 1 }}
      />
    </ScreenFooter>
  );
}

export function DeleteDraftButton({ claimId }: { claimId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useClaimFeedback();
  const invalidateQueries = useInvalidateTags(CLAIM_TAGS);
  const deletion = useMutation({
    ...deleteClaimMutation(),
    onError: reportFailure,
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      invalidateQueries();
      showToast({ title: t('claims.results.deleted') });
    },
  });
  return (
    <DeleteButton
      label={t('claims.detail.delete')}
      title={t('claims.detail.deleteTitle')}
      message={t('claims.detail.deleteMessage')}
      isBusy={deletion.isPending}
      onConfirm={(options) => deletion.mutate({ path: { id: claimId } }, options)}
    />
  );
}

type CopyFooterProps = { claimId: string; onCopied: (draftId: string) => void };

export function CopyFooter({ claimId, onCopied }: CopyFooterProps) {
  const { t } = useTranslation();
  const { reportFailure } = useClaimFeedback();
  const updateCache = useClaimCacheUpdate();
  const { system } = useDevice();
  // One id for every attempt, so that a retry after a lost response creates no second draft.
  const [draftId] = useState(() => system.createUuid());
  const copying = useMutation({
    ...copyClaimMutation(),
    onError: reportFailure,
    onSuccess: updateCache,
  });
  const copyClaim = () =>
    copying.mutate(
      { path: { id: claimId }, body: { id: draftId } },
      { onSuccess: () => onCopied(draftId) },
    );
  return (
    <ScreenFooter>
      <Button
        icon="copy-outline"
        label={t('claims.detail.copy')}
        requiresNetwork
        isBusy={copying.isPending}
        onPress={copyClaim}
        style={{ flex: 1 }}
      />
    </ScreenFooter>
  );
}
