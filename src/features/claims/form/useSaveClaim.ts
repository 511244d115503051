import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureToast } from '@/components/form/useFailureToast';
import type { Attachments } from '@/components/media/useAttachments';
import { isConflict } from '@/components/review/isConflict';
import { showToast } from '@/components/Toast';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import { CONNECTION_ERROR_CODES, isConnectionFailure } from '@/services/apiErrors';
import { createClaim, submitClaim, updateClaim } from '@/services/generated/sdk.gen';
import type { Claim, DuplicateWarning, NewClaimRequest } from '@/services/generated/types.gen';

import { CLAIM_TAGS, useClaimCacheUpdate } from '../queries';
import { convertValuesToRequest, type SaveIntent } from './formValues';
import type { useUnsavedInput } from './useUnsavedInput';

type SaveOptions = {
  title: string;
  claimId: string;
  attachments: Attachments;
  unsavedInput: ReturnType<typeof useUnsavedInput>;
  /** Whether the form was opened from the claim's own screen. */
  isEditing: boolean;
  onError: (error: unknown) => void;
};

type SaveRequest = { intent: SaveIntent; ignoresDuplicates?: boolean };

async function saveDraft(id: string, body: NewClaimRequest, isSaved: boolean): Promise<Claim> {
  if (!isSaved) {
    const response = await createClaim({ body: { ...body, id } });
    // 200 means that an earlier attempt arrived, possibly with older input.
    if (response.status === HttpStatusCode.Created) return response.data;
  }
  return (await updateClaim({ path: { id }, body })).data;
}

/** Uploads the receipts, saves the draft and submits it. Any step can be retried safely. */
export function useSaveClaim({
  title,
  claimId: id,
  attachments,
  unsavedInput,
  isEditing,
  onError,
}: SaveOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const updateCache = useClaimCacheUpdate();
  const invalidateQueries = useInvalidateTags(CLAIM_TAGS);
  const [duplicateWarnings, setDuplicateWarnings] = useState<DuplicateWarning[]>([]);

  const saving = useMutation({
    async mutationFn({ intent, ignoresDuplicates }: SaveRequest) {
      const input = unsavedInput.getInput();
      const files = await attachments.uploadAll();
      if (!files) return null;
      const body = {
        ...convertValuesToRequest(input.values),
        receiptUrls: files.map(({ url }) => url),
      };
      const draft = await saveDraft(id, body, unsavedInput.isSaved);
      unsavedInput.markSaved(input);
      const needsConfirmation = draft.duplicateWarnings.length > 0 && !ignoresDuplicates;
      if (intent === 'draft' || needsConfirmation) return draft;
      return (await submitClaim({ path: { id } })).data;
    },
    onError: useFailureToast(title, 'claims'),
    onSettled: (claim) => (claim ? updateCache(claim) : invalidateQueries()),
  });

  function showClaim() {
    if (isEditing) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Claim', { id }));
  }

  function handleResult(claim: Claim | null, { intent }: SaveRequest) {
    if (!claim) return;
    if (intent === 'draft') {
      showToast({ title: t('claims.results.saved') });
      navigation.goBack();
    } else if (claim.status === 'draft') {
      haptics.play('warning');
      setDuplicateWarnings(claim.duplicateWarnings);
    } else {
      haptics.play('success');
      showToast({ title: t('claims.results.submitted') });
      showClaim();
    }
  }

  function handleError(error: unknown) {
    if (!isConflict(error)) return onError(error);
    // An earlier submission arrived although its response did not.
    unsavedInput.clearStoredInput();
    showToast({ tone: 'info', title: t('claims.results.alreadySubmitted') });
    showClaim();
  }

  const hasFailedUpload = attachments.items.some(
    ({ errorCode }) => errorCode && CONNECTION_ERROR_CODES.includes(errorCode),
  );

  return {
    /** Whether the latest save or an upload failed to reach the server. */
    hasConnectionError: isConnectionFailure(saving.error) || hasFailedUpload,
    pendingIntent: saving.isPending ? saving.variables.intent : null,
    duplicateWarnings,
    dismissWarnings: () => setDuplicateWarnings([]),
    saveClaim(request: SaveRequest) {
      setDuplicateWarnings([]);
      saving.mutate(request, { onSuccess: handleResult, onError: handleError });
    },
  };
}
