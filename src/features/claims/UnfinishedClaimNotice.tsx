import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { ClaimListItem } from '@/services/generated/types.gen';

import { useStoredInput } from './form/useUnsavedInput';

/** Leads to the input that is only on this phone. Render it only while the form is closed. */
export function UnfinishedClaimNotice({ claims }: { claims: ClaimListItem[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: input, setValue: setNewClaimInput } = useStoredInput(null);
  // The server has the claim when the response to its creation was lost.
  const savedClaim = claims.find(({ id }) => id === input?.claimId);
  const { value: draftInput, setValue: setDraftInput } = useStoredInput(savedClaim?.id ?? null);
  // A write during the first read of the draft's input would be overwritten by its result.
  const canMoveInput = savedClaim !== undefined && draftInput !== undefined;

  // Otherwise New claim would reuse that claim's id, and the server would refuse the new input.
  const moveInputToDraft = useEffectEvent(async () => {
    if (input && savedClaim?.status === 'draft') await setDraftInput(input);
    await setNewClaimInput(null);
  });
  useEffect(() => {
    if (canMoveInput) void moveInputToDraft();
  }, [canMoveInput]);

  if (!input || savedClaim) return null;
  return (
    <Notice
      tone="warning"
      icon="phone-portrait-outline"
      title={t('claims.list.unfinishedTitle')}
      message={t('claims.list.unfinishedMessage')}
      onPress={() => navigation.navigate('NewClaim')}
    />
  );
}
