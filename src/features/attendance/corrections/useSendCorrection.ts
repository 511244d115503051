import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import { useLocalClockEvents } from '@/features/clock/useLocalClockEvents';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import { createCorrectionMutation } from '@/services/generated/@tanstack/react-query.gen';
import { removeClockEvent } from '@/store/clockQueue';

import type { Period } from './correctionPeriod';
import { CORRECTION_TAGS } from './correctionTags';

/** Files a correction, then removes the refused events that the form was prefilled from. */
export function useSendCorrection(prefill: Partial<Period> & { refusedEventId?: string }) {
  const { system } = useDevice();
  const dispatch = useDispatch();
  const { refusedEvents } = useLocalClockEvents();
  const invalidateQueries = useInvalidateTags(CORRECTION_TAGS);
  const [firstId] = useState(() => system.createUuid());
  const creation = useMutation({
    ...createCorrectionMutation(),
    onSuccess() {
      for (const { id, at } of refusedEvents) {
        if (id === prefill.refusedEventId || at === prefill.startAt || at === prefill.endAt) {
          dispatch(removeClockEvent(id));
        }
      }
      invalidateQueries();
    },
  });

  /** The server answers a repeated id with the stored correction, so only a retry may reuse one. */
  function chooseId(fields: Period & { reason: string }): string {
    const { id = firstId, ...previousFields } = creation.variables?.body ?? { ...fields };
    return shallowEqual(previousFields, fields) ? id : system.createUuid();
  }

  return {
    isSending: creation.isPending || creation.isSuccess,
    sendCorrection(
      fields: Period & { reason: string },
      callbacks: { onSuccess: () => void; onError: (error: unknown) => void },
    ): void {
      creation.mutate({ body: { ...fields, id: chooseId(fields) } }, callbacks);
    },
  };
}
