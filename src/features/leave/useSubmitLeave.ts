import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFailureToast } from '@/components/form/useFailureToast';
import type { Attachments } from '@/components/media/useAttachments';
import { showToast } from '@/components/Toast';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useDevice } from '@/hooks/useServices';
import { createLeaveRequest } from '@/services/generated/sdk.gen';
import type { LeaveApplicationRequest } from '@/services/generated/types.gen';

import { LEAVE_TAGS } from './queryTags';
import { useLeaveTexts } from './useLeaveTexts';

/** Sends an application. Sending the same values again is a replay. */
export function useSubmitLeave(attachments: Attachments) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { formatApprovers } = useLeaveTexts();
  const getRequestId = useRequestIds();

  return useMutation({
    /** Gives null when the upload failed, which `attachments` has already reported. */
    async mutationFn(values: LeaveApplicationRequest) {
      const files = await attachments.uploadAll();
      if (!files) return null;
      const application = { ...values, attachmentUrl: files[0]?.url };
      const id = getRequestId(application);
      const { data } = await createLeaveRequest({ body: { ...application, id } });
      return data;
    },
    onError: useFailureToast(t('leave.apply.title'), 'leave'),
    onSettled: useInvalidateTags(LEAVE_TAGS),
    onSuccess(request) {
      if (!request) return;
      haptics.play('success');
      showToast({
        title: t('leave.apply.sent'),
        message: `${t('leave.goesTo')}: ${formatApprovers(request.approvers)}`,
      });
    },
  });
}
