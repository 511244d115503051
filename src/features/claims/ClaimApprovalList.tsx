import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DEFAULT_REVIEW_FILTER, ReviewList } from '@/components/review/ReviewList';
import { approveClaim } from '@/services/generated/sdk.gen';

import { CLAIM_TAGS, useClaimApprovals } from './queries';
import { useClaimSummary } from './useClaimSummary';

export function ClaimApprovalList() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(DEFAULT_REVIEW_FILTER);
  const query = useClaimApprovals(filter);
  const summarizeClaim = useClaimSummary({ showsStatus: filter.state === 'decided' });
  return (
    <ReviewList
      query={query}
      filter={filter}
      onFilterChange={setFilter}
      summarizeRequest={summarizeClaim}
      onOpen={({ id }) => navigation.navigate('Claim', { id, scope: filter.scope })}
      approveRequest={(id) => approveClaim({ path: { id } })}
      tags={CLAIM_TAGS}
      feature="claims"
    />
  );
}
