import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { PillGroup } from '@/components/Pills';
import { SectionLabel } from '@/components/SectionLabel';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormErrors } from '@/hooks/useFormErrors';
import { useNow } from '@/hooks/useNow';
import type { DailyLog } from '@/services/generated/types.gen';

import { useAttendanceText } from '../useAttendanceText';
import { CorrectionComparison } from './CorrectionComparison';
import {
  type Period,
  type PeriodFields,
  suggestPeriod,
  toPeriod,
  toPeriodFields,
} from './correctionPeriod';
import { useCorrectionPreview } from './useCorrectionPreview';
import { useSendCorrection } from './useSendCorrection';

const MAX_REASON_LENGTH = 500;

export type CorrectionPrefill = Partial<Period> & {
  /** The business date to correct. */
  date: string;
  refusedEventId?: string;
  isMissingClockOut?: boolean;
};

type CorrectionFormProps = { title: string; prefill: CorrectionPrefill; log: DailyLog };

export function CorrectionForm({ title, prefill, log }: CorrectionFormProps) {
  const { t } = useTranslation();
  const { utcOffsetMinutes, formatDate, formatTime, getCompanyDate } = useFormatters();
  const { formatDayOf, formatPeriod } = useAttendanceText();
  const nowMs = useNow();

  const suggestFields = (known: Partial<Period>) =>
    toPeriodFields(suggestPeriod(log, known, { nowMs, utcOffsetMinutes }), utcOffsetMinutes);

  function suggestReason(): string {
    if (prefill.refusedEventId) return t('attendance.form.refusedReason');
    return prefill.isMissingClockOut ? t('attendance.form.missingClockOutReason') : '';
  }

  const form = useForm({
    defaultValues: { times: suggestFields(prefill), reason: suggestReason() },
  });
  const { errors, isDirty } = useFormState({ control: form.control });
  const times = useWatch({ control: form.control, name: 'times' });
  const period = toPeriod(times, utcOffsetMinutes);
  const showErrors = useFormErrors(form, 'attendance');
  const { sendCorrection, isSending, isSent } = useSendCorrection(prefill);
  const preview = useCorrectionPreview(period, { enabled: !isSending });

  function changeTimes(changes: Partial<PeriodFields>) {
    form.clearErrors('root');
    form.setValue('times', { ...times, ...changes }, { shouldDirty: true });
  }

  const submitForm = form.handleSubmit(({ reason }) =>
    sendCorrection({ ...period, reason: reason.trim() }, { onError: showErrors }),
  );

  function renderDay() {
    if (prefill.isMissingClockOut && prefill.startAt) {
      return (
        <Notice
          tone="warning"
          title={t('attendance.status.missing_clock_out')}
          message={t('attendance.form.missingClockOutMessage', {
            time: formatTime(prefill.startAt),
            date: formatDayOf(prefill.startAt),
          })}
        />
      );
    }
    const hasSeveralSessions =
      log.workSessions.length > 1 &&
      log.workSessions.some(({ startAt }) => getCompanyDate(startAt) === times.date);
    return (
      <>
        <DateField
          label={t('attendance.form.date')}
          value={times.date}
          maximumDate={getCompanyDate(nowMs)}
          onChange={(date) => changeTimes({ date })}
        />
        {hasSeveralSessions && (
          <Field label={t('attendance.form.recordedTimes')}>
            <PillGroup
              wrap
              label={t('attendance.form.recordedTimes')}
              choices={log.workSessions.map((session) => ({
                value: session.startAt,
                label: formatPeriod(session),
              }))}
              value={
                log.workSessions.find(({ startAt }) => formatTime(startAt) === times.startTime)
                  ?.startAt
              }
              onChange={(startAt) => changeTimes(suggestFields({ startAt }))}
            />
          </Field>
        )}
      </>
    );
  }

  return (
    <FormScreen
      title={title}
      error={errors.root?.message === preview.refusal ? undefined : errors.root?.message}
      isSaving={isSending}
      isSaved={isSent}
      hasUnsavedChanges={isDirty}
      buttons={
        <Button
          label={t('attendance.form.send')}
          requiresNetwork
          isBusy={isSending}
          onPress={submitForm}
          style={{ flex: 1 }}
        />
      }
    >
      {renderDay()}
      <Row gap="md" align="flex-start">
        <Column fill>
          <DateField
            mode="time"
            label={t('attendance.form.start')}
            value={times.startTime}
            onChange={(startTime) => changeTimes({ startTime })}
          />
        </Column>
        <Column fill>
          <DateField
            mode="time"
            label={t('attendance.form.end')}
            value={times.endTime}
            error={preview.refusal}
            hint={times.endTime < times.startTime ? t('attendance.form.nextDay') : undefined}
            onChange={(endTime) => changeTimes({ endTime })}
          />
        </Column>
      </Row>
      <FormTextField
        control={form.control}
        name="reason"
        rules={{ validate: (text) => text.trim() !== '' || t('attendance.form.reasonRequired') }}
        label={t('attendance.form.reason')}
        placeholder={t('attendance.form.reasonPlaceholder')}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      {preview.effect && (
        <Column
          gap="md"
          aria-busy={preview.isOutdated}
          style={preview.isOutdated && { opacity: 0.4 }}
        >
          <SectionLabel label={formatDate(preview.effect.after.date, 'weekdayDayMonth')} />
          <CorrectionComparison period={period} effect={preview.effect} />
          <AppText variant="small" color="muted" align="center">
            {preview.effect.approvers.length > 0
              ? t('attendance.form.approvers', {
                  names: preview.effect.approvers
                    .map(({ name }) => name)
                    .join(t('approvals.nameSeparator')),
                })
              : t('approvals.noApprover')}
          </AppText>
        </Column>
      )}
    </FormScreen>
  );
}
