import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineStep, useWaitingStep } from '@/components/review/Timeline';
import type { LeaveRequestDetail } from '@/services/generated/types.gen';

export function LeaveTimeline({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation();
  const getWaitingStep = useWaitingStep();
  const { status, employee, filedBy, decidedAt, cancelledAt } = request;
  const steps: TimelineStep[] = [
    {
      state: 'done',
      title: t('leave.request.submitted'),
      detail: filedBy ? t('leave.request.filedBy', { name: filedBy.name }) : employee.name,
      at: request.createdAt,
    },
  ];
  if (status === 'pending') steps.push(getWaitingStep(request.approvers));
  if (decidedAt) {
    const isRejected = status === 'rejected';
    steps.push({
      state: isRejected ? 'rejected' : 'done',
      title: t(isRejected ? 'leave.status.rejected' : 'leave.status.approved'),
      detail: request.decidedBy?.name,
      note: request.decisionNote,
      at: decidedAt,
    });
  }
  if (cancelledAt) {
    steps.push({
      state: 'cancelled',
      title: t('leave.status.cancelled'),
      detail: request.cancelledBy?.name,
      note: request.cancellationNote,
      at: cancelledAt,
    });
  }
  return <Timeline steps={steps} />;
}
