import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryFallback } from '@/components/QueryView';
import { CancellationFooter } from '@/components/review/CancellationFooter';
import { DecisionFooter } from '@/components/review/DecisionFooter';
import { QueuePosition } from '@/components/review/QueuePosition';
import type { ReviewScope } from '@/components/review/ScopeSwitch';
import { useReviewQueue } from '@/components/review/useReviewQueue';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonDetailRows, SkeletonRows } from '@/components/Skeleton';
import { useEmployee } from '@/hooks/useEmployee';
import { getLeaveRequestOptions } from '@/services/generated/@tanstack/react-query.gen';
import {
  approveLeaveRequest,
  cancelLeaveRequest,
  rejectLeaveRequest,
} from '@/services/generated/sdk.gen';

import { LeaveRequestDetails } from './LeaveRequestDetails';
import { LEAVE_TAGS } from './queryTags';
import { useLeaveApprovals } from './useLeaveApprovals';

const DECISION_REQUESTS = { approve: approveLeaveRequest, reject: rejectLeaveRequest };

const SKELETON = (
  <>
    <SkeletonBlock height={132} />
    <SkeletonDetailRows rowCount={3} />
    <SkeletonRows rowCount={2} />
  </>
);

/** One request, for its owner or for an approver. */
export function LeaveRequestScreen({
  route,
}: StaticScreenProps<{ id: string; scope?: ReviewScope }>) {
  const { id, scope = 'routed' } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useEmployee();
  const query = useQuery(getLeaveRequestOptions({ path: { id } }));
  const request = getVisibleData(query);
  const isOwner = request?.employeeId === viewer.id;
  const waitingQuery = useLeaveApprovals(
    { state: 'waiting', scope },
    { enabled: request !== undefined && !isOwner },
  );
  const queue = useReviewQueue({
    requestId: id,
    waitingPages: waitingQuery.data,
    openRequest: (nextId) => navigation.setParams({ id: nextId }),
  });

  function renderFooter() {
    if (!request) return null;
    if (isOwner) {
      return (
        request.status === 'pending' && (
          <CancellationFooter
            cancelRequest={() => cancelLeaveRequest({ path: { id } })}
            texts={t('leave.cancel', { returnObjects: true })}
            tags={LEAVE_TAGS}
            feature="leave"
          />
        )
      );
    }
    return (
      <DecisionFooter
        queue={queue}
        ownerName={request.employee.name}
        canDecide={request.canDecide}
        sendDecision={(decision, note) =>
          DECISION_REQUESTS[decision]({ path: { id }, body: { note } })
        }
        tags={LEAVE_TAGS}
        feature="leave"
      />
    );
  }

  const isReview = request?.canDecide || queue.positionLabel !== undefined;
  return (
    <Screen
      title={t(isReview ? 'leave.request.reviewTitle' : 'leave.request.title')}
      actions={<QueuePosition queue={queue} />}
      footer={renderFooter()}
    >
      <ScrollContent key={id} onRefresh={query.refetch}>
        {request ? (
          <LeaveRequestDetails request={request} isOwner={isOwner} />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </ScrollContent>
    </Screen>
  );
}
