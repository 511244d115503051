import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFailureToast } from '@/components/form/useFailureToast';
import { showToast } from '@/components/Toast';
import { useLocalClockEvents } from '@/features/clock/useLocalClockEvents';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useDevice } from '@/hooks/useServices';
import { createCorrectionMutation } from '@/services/generated/@tanstack/react-query.gen';
import { removeClockEvent } from '@/store/clockQueue';

import type { Period } from './correctionPeriod';
import { CORRECTION_TAGS } from './correctionTags';

/** Files a correction, then removes the refused events that the form was prefilled from. */
export function useSendCorrection(prefill: Partial<Period> & { refusedEventId?: string }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const { refusedEvents } = useLocalClockEvents();
  const invalidateQueries = useInvalidateTags(CORRECTION_TAGS);
  const getRequestId = useRequestIds();
  const creation = useMutation({
    ...createCorrectionMutation(),
    onError: useFailureToast(t('attendance.form.title'), 'attendance'),
    onSuccess() {
      for (const { id, at } of refusedEvents) {
        if (id === prefill.refusedEventId || at === prefill.startAt || at === prefill.endAt) {
          dispatch(removeClockEvent(id));
        }
      }
      invalidateQueries();
      haptics.play('success');
      showToast({ title: t('attendance.form.sent') });
    },
  });

  return {
    isSending: creation.isPending || creation.isSuccess,
    isSent: creation.isSuccess,
    sendCorrection(
      fields: Period & { reason: string },
      callbacks: { onError: (error: unknown) => void },
    ): void {
      creation.mutate({ body: { ...fields, id: getRequestId(fields) } }, callbacks);
    },
  };
}
