import { useEffect, useEffectEvent, useState } from 'react';

import { useStoredState } from '@/hooks/useStoredState';
import type { Attachment } from '@/services/AttachmentList';

import type { ClaimFormValues } from './formValues';

export type ClaimInput = { claimId: string; values: ClaimFormValues; receipts: Attachment[] };

/** The input kept on the phone for the draft `savedId`, or for a claim that was never saved. */
export function useStoredInput(savedId: string | null) {
  return useStoredState<ClaimInput>(`claimForm:${savedId ?? 'new'}`);
}

/** Switching between Expense and Mileage alone is not worth keeping. */
function serializeInput({ values, receipts }: ClaimInput): string {
  return JSON.stringify([{ ...values, kind: null }, receipts.map(({ id }) => id)]);
}

type UnsavedInputOptions = { input: ClaimInput; savedInput: ClaimInput; isSaved: boolean };

/** Keeps `input` on the phone for as long as it differs from what the server has. */
export function useUnsavedInput({ input, ...initial }: UnsavedInputOptions) {
  const [{ savedInput, isSaved }, setSavedState] = useState(initial);
  const { setValue } = useStoredInput(isSaved ? input.claimId : null);
  const hasChanges = serializeInput(input) !== serializeInput(savedInput);
  const clearStoredInput = () => void setValue(null);

  const storeInput = useEffectEvent(() => void setValue(hasChanges ? input : null));
  useEffect(() => storeInput(), [input.values, input.receipts, hasChanges]);

  return {
    hasChanges,
    isSaved,
    clearStoredInput,
    markSaved(sentInput: ClaimInput) {
      clearStoredInput();
      setSavedState({ savedInput: sentInput, isSaved: true });
    },
  };
}
