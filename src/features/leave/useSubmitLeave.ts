import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachments } from '@/components/media/useAttachments';
import { showToast } from '@/components/Toast';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import { createLeaveRequest } from '@/services/generated/sdk.gen';
import type { LeaveApplicationRequest } from '@/services/generated/types.gen';

import { LEAVE_TAGS } from './queryTags';
import { useLeaveTexts } from './useLeaveTexts';

/** Sends an application and closes the form. Sending the same values again is a replay. */
export function useSubmitLeave(attachments: Attachments) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, system } = useDevice();
  const { formatApprovers } = useLeaveTexts();
  const [idsByContent] = useState(() => new Map<string, string>());

  return useMutation({
    /** Gives null when the upload failed, which `attachments` has already reported. */
    async mutationFn(values: LeaveApplicationRequest) {
      const files = await attachments.uploadAll();
      if (!files) return null;
      const application = { ...values, attachmentUrl: files[0]?.url };
      const content = JSON.stringify(application);
      const id = idsByContent.get(content) ?? system.createUuid();
      idsByContent.set(content, id);
      const { data } = await createLeaveRequest({ body: { ...application, id } });
      return data;
    },
    onSettled: useInvalidateTags(LEAVE_TAGS),
    onSuccess(request) {
      if (!request) return;
      haptics.play('success');
      showToast({
        title: t('leave.apply.sent'),
        message: `${t('leave.goesTo')}: ${formatApprovers(request.approvers)}`,
      });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
