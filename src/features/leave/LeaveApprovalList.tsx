import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DEFAULT_REVIEW_FILTER, ReviewList } from '@/components/review/ReviewList';
import { listLeaveApprovalsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { approveLeaveRequest } from '@/services/generated/sdk.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { LeaveStatusChip } from './LeaveStatusChip';
import { LEAVE_TAGS } from './queryTags';
import { useLeaveTexts } from './useLeaveTexts';

/** The Leave tab of Approvals. */
export function LeaveApprovalList() {
  const navigation = useNavigation();
  const { formatPeriod, formatTypeAndDays } = useLeaveTexts();
  const [filter, setFilter] = useState(DEFAULT_REVIEW_FILTER);
  const query = useInfiniteQuery({
    ...listLeaveApprovalsInfiniteOptions({ query: filter }),
    ...CURSOR_PAGING,
  });

  return (
    <ReviewList
      query={query}
      filter={filter}
      onFilterChange={setFilter}
      summarizeRequest={(request) => ({
        person: request.employee,
        subtitle: `${formatTypeAndDays(request)}\n${formatPeriod(request)}`,
        trailing:
          request.status === 'pending' ? undefined : <LeaveStatusChip status={request.status} />,
      })}
      onOpen={({ id }) => navigation.navigate('LeaveRequest', { id, scope: filter.scope })}
      approveRequest={(id) => approveLeaveRequest({ path: { id } })}
      tags={LEAVE_TAGS}
      feature="leave"
    />
  );
}
