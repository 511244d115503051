import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineStep, useWaitingStep } from '@/components/review/Timeline';
import { useEmployee } from '@/hooks/useEmployee';
import type { Claim, ClaimStatusChange } from '@/services/generated/types.gen';

export function ClaimTimeline({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const viewer = useEmployee();
  const getWaitingStep = useWaitingStep();

  function describeChange({ status, at, byId, byName, note }: ClaimStatusChange): TimelineStep {
    const actor = byId === viewer.id ? t('claims.timeline.byYou') : byName;
    const title =
      status === 'draft' ? t('claims.timeline.created') : t(`claims.statuses.${status}`);
    if (status !== 'reimbursed') {
      return { state: status === 'rejected' ? 'rejected' : 'done', title, at, detail: actor, note };
    }
    const detail = note ? t('claims.timeline.withReference', { actor, reference: note }) : actor;
    return { state: 'done', icon: 'wallet', title, at, detail };
  }

  const approval = getWaitingStep(claim.approvers);
  const approverNames = claim.approvers.map(({ name }) => name).join(t('approvals.nameSeparator'));
  const payment: TimelineStep = {
    state: 'upcoming',
    icon: 'wallet-outline',
    title: t('claims.timeline.payment'),
    detail: t('claims.timeline.byHr'),
  };
  const remainingSteps: Record<Claim['status'], TimelineStep[]> = {
    draft: [
      {
        state: 'current',
        icon: 'create-outline',
        title: t('claims.timeline.notSubmitted'),
        detail: t('claims.timeline.onlyYou'),
      },
      {
        state: 'upcoming',
        title: t('claims.timeline.approval'),
        detail: approverNames
          ? t('claims.timeline.byApprovers', { names: approverNames })
          : approval.detail,
      },
      payment,
    ],
    submitted: [approval, payment],
    approved: [
      {
        state: 'current',
        title: t('claims.timeline.waitingForPayment'),
        detail: t(claim.batchId === null ? 'claims.timeline.withHr' : 'claims.timeline.inBatch'),
      },
    ],
    rejected: [],
    reimbursed: [],
  };

  return (
    <Timeline steps={[...claim.history.map(describeChange), ...remainingSteps[claim.status]]} />
  );
}
