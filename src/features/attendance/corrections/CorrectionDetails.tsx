import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RequesterRow } from '@/components/review/RequesterRow';
import { Timeline, type TimelineStep, useWaitingStep } from '@/components/review/Timeline';
import { SectionLabel } from '@/components/SectionLabel';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { CorrectionDetail } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { OpenDayRow } from '../log/OpenDayRow';
import { useAttendanceText } from '../useAttendanceText';
import { CorrectionComparison } from './CorrectionComparison';
import { CorrectionStatusChip } from './CorrectionRow';

function useTimelineSteps(correction: CorrectionDetail): TimelineStep[] {
  const { t } = useTranslation();
  const createWaitingStep = useWaitingStep();
  const { status, filedBy } = correction;
  return [
    {
      state: 'done',
      title: t('attendance.corrections.submitted'),
      detail: filedBy ? t('attendance.corrections.filedBy', { name: filedBy.name }) : undefined,
      at: correction.createdAt,
    },
    status === 'pending'
      ? createWaitingStep(correction.approvers)
      : {
          state: status === 'approved' ? 'done' : status,
          title: t(`attendance.corrections.status.${status}`),
          detail: correction.decidedBy?.name,
          note: correction.decisionNote,
          at: correction.decidedAt,
        },
  ];
}

type CorrectionDetailsProps = { correction: CorrectionDetail; isOwn: boolean };

export function CorrectionDetails({ correction, isOwn }: CorrectionDetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatShifts } = useAttendanceText();
  const steps = useTimelineSteps(correction);

  return (
    <>
      <Card style={{ gap: spacing.md }}>
        {!isOwn && <RequesterRow person={correction.employee} submittedAt={correction.createdAt} />}
        <Column gap="xs">
          <AppText variant="heading">{formatDate(correction.date, 'full')}</AppText>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="small" color="muted">
              {correction.shifts.length > 0
                ? t('attendance.log.shift', { times: formatShifts(correction.shifts) })
                : t('attendance.noShift')}
            </AppText>
            <CorrectionStatusChip status={correction.status} />
          </Row>
        </Column>
        <AppText>{t('approvals.quote', { text: correction.reason })}</AppText>
      </Card>
      <CorrectionComparison period={correction} effect={correction} />
      <SectionLabel label={t('approvals.timeline')} />
      <Timeline steps={steps} />
      <OpenDayRow date={correction.date} employeeId={correction.employee.id} />
    </>
  );
}
