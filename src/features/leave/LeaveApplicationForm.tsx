import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { useAttachments } from '@/components/media/useAttachments';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { isConnectionFailure } from '@/services/apiErrors';
import type { LeaveType } from '@/services/generated/types.gen';
import { getYear } from '@/utils/dates';

import { LeaveAttachmentField } from './LeaveAttachmentField';
import { LeaveTypePicker } from './LeaveTypePicker';
import { PeriodFields } from './PeriodFields';
import { PreviewCard } from './PreviewCard';
import { RefusalNotice } from './RefusalNotice';
import { useLeavePreview } from './useLeavePreview';
import type { LeavePeriod } from './useLeaveTexts';
import { useSubmitLeave } from './useSubmitLeave';

const MAX_REASON_LENGTH = 500;

type FormProps = { leaveTypes: LeaveType[]; defaultType: LeaveType; defaultDate: string };

export function LeaveApplicationForm({ leaveTypes, defaultType, defaultDate }: FormProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages('leave');
  const [chosenTypeId, setChosenTypeId] = useState(defaultType.id);
  const [chosenPeriod, setChosenPeriod] = useState<LeavePeriod>();
  const { control, getValues } = useForm({ defaultValues: { reason: '' } });
  const { isDirty: hasReason } = useFormState({ control });
  const attachments = useAttachments();
  const hasAttachment = attachments.items.length > 0;

  const leaveType = leaveTypes.find(({ id }) => id === chosenTypeId) ?? defaultType;
  const period = chosenPeriod ?? { start: defaultDate, end: defaultDate, halfDay: 'none' };
  const selection = {
    ...period,
    leaveTypeId: leaveType.id,
    halfDay: leaveType.allowHalfDay ? period.halfDay : 'none',
  };
  const submission = useSubmitLeave(attachments);
  const isSent = Boolean(submission.data);
  const isSending = submission.isPending || isSent;
  const isAwaitingRetry =
    isConnectionFailure(submission.error) &&
    shallowEqual({ ...selection, reason: submission.variables?.reason }, submission.variables);
  // Once stored, also without a response, the request would overlap itself in a new preview.
  const preview = useLeavePreview(selection, { isEnabled: !isSending && !isAwaitingRetry });
  const lacksAttachment = leaveType.needsAttachment && !hasAttachment;

  return (
    <FormScreen
      title={t('leave.apply.title')}
      isSaving={isSending}
      isSaved={isSent}
      hasUnsavedChanges={chosenPeriod !== undefined || hasReason || hasAttachment}
      error={
        submission.error && preview.isAcceptable ? getErrorMessage(submission.error) : undefined
      }
      buttons={
        <Column fill gap="md">
          <RefusalNotice state={preview} />
          {preview.isAcceptable && lacksAttachment && (
            <Notice
              isAlert
              tone="warning"
              icon="attach"
              title={t('leave.apply.attachmentNeeded')}
              message={t('leave.advice.attach')}
            />
          )}
          <Button
            label={t('leave.apply.submit')}
            requiresNetwork
            isBusy={isSending}
            isDisabled={!preview.isAcceptable || lacksAttachment}
            onPress={() => submission.mutate({ ...selection, ...getValues() })}
          />
        </Column>
      }
    >
      <LeaveTypePicker
        leaveTypes={leaveTypes}
        year={getYear(period.start)}
        value={leaveType.id}
        onChange={setChosenTypeId}
      />
      <PeriodFields
        period={period}
        allowsHalfDay={leaveType.allowHalfDay}
        onChange={setChosenPeriod}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('leave.apply.reason')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      <LeaveAttachmentField attachments={attachments} isRequired={leaveType.needsAttachment} />
      <PreviewCard state={preview} leaveType={leaveType} />
    </FormScreen>
  );
}
