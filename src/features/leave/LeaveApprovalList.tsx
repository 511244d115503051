import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DEFAULT_REVIEW_FILTER, ReviewList } from '@/components/review/ReviewList';
import { approveLeaveRequest } from '@/services/generated/sdk.gen';

import { LeaveStatusChip } from './LeaveStatusChip';
import { LEAVE_TAGS } from './queryTags';
import { useLeaveApprovals } from './useLeaveApprovals';
import { useLeaveTexts } from './useLeaveTexts';

/** The Leave tab of Approvals. */
export function LeaveApprovalList() {
  const navigation = useNavigation();
  const { formatPeriod, formatTypeAndDays } = useLeaveTexts();
  const [filter, setFilter] = useState(DEFAULT_REVIEW_FILTER);
  const query = useLeaveApprovals(filter);

  return (
    <ReviewList
      query={query}
      filter={filter}
      onFilterChange={setFilter}
      summarizeRequest={(request) => ({
        person: request.employee,
        subtitle: `${formatTypeAndDays(request)}\n${formatPeriod(request)}`,
        status:
          request.status === 'pending' ? undefined : <LeaveStatusChip status={request.status} />,
      })}
      onOpen={({ id }) => navigation.navigate('LeaveRequest', { id, scope: filter.scope })}
      approveRequest={(id) => approveLeaveRequest({ path: { id } })}
      tags={LEAVE_TAGS}
      feature="leave"
    />
  );
}
