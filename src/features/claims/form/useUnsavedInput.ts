import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useStoredState } from '@/hooks/useStoredState';
import type { Attachment } from '@/services/AttachmentList';

import type { ClaimFormValues } from './formValues';

export type ClaimInput = { claimId: string; values: ClaimFormValues; receipts: Attachment[] };

/** The input kept on the phone for the draft `savedId`, or for a claim that was never saved. */
export function useStoredInput(savedId: string | null, options?: { rerendersOnChange: boolean }) {
  return useStoredState<ClaimInput>(`claimForm:${savedId ?? 'new'}`, options);
}

/** Switching between Expense and Mileage alone is not worth keeping. */
function serializeInput({ values, receipts }: ClaimInput): string {
  return JSON.stringify([{ ...values, kind: null }, receipts.map(({ id }) => id)]);
}

type UnsavedInputOptions = Omit<ClaimInput, 'values'> & {
  form: UseFormReturn<ClaimFormValues>;
  savedInput: ClaimInput;
  isSaved: boolean;
};

/** Keeps the input on the phone while it differs from the server's. A keystroke re-renders nothing. */
export function useUnsavedInput({ form, claimId, receipts, ...initial }: UnsavedInputOptions) {
  const [{ savedInput, isSaved }, setSavedState] = useState(initial);
  const { setValue } = useStoredInput(isSaved ? claimId : null, { rerendersOnChange: false });
  const getInput = (): ClaimInput => ({ claimId, values: form.getValues(), receipts });
  const isChanged = () => serializeInput(getInput()) !== serializeInput(savedInput);
  const clearStoredInput = () => void setValue(null);

  const subscribeToValues = useCallback(
    (callback: () => void) => form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  const hasChanges = useSyncExternalStore(subscribeToValues, isChanged);

  const storeInput = useEffectEvent(() => void setValue(isChanged() ? getInput() : null));
  useEffect(() => {
    storeInput();
    return subscribeToValues(() => storeInput());
  }, [subscribeToValues, receipts, savedInput]);

  return {
    hasChanges,
    isSaved,
    getInput,
    clearStoredInput,
    markSaved(sentInput: ClaimInput) {
      clearStoredInput();
      setSavedState({ savedInput: sentInput, isSaved: true });
    },
  };
}
