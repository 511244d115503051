import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView } from '@/components/QueryView';
import { DecisionFooter } from '@/components/review/DecisionFooter';
import { QueuePosition } from '@/components/review/QueuePosition';
import type { ReviewScope } from '@/components/review/ScopeSwitch';
import { useReviewQueue } from '@/components/review/useReviewQueue';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useEmployee } from '@/hooks/useEmployee';
import { getClaimOptions } from '@/services/generated/@tanstack/react-query.gen';
import { approveClaim, rejectClaim } from '@/services/generated/sdk.gen';
import type { Claim } from '@/services/generated/types.gen';

import { CLAIM_TAGS, useClaimApprovals } from '../queries';
import { ClaimContent } from './ClaimContent';
import { CopyFooter, DeleteDraftButton, DraftFooter } from './OwnerActions';
import { ReimbursementFooter } from './ReimbursementFooter';

type ClaimScreenProps = StaticScreenProps<{ id: string; scope?: ReviewScope }>;

const SKELETON = (
  <>
    <SkeletonBlock height={132} />
    <SkeletonBlock height={96} width={96} />
    <SkeletonRows rowCount={4} />
  </>
);

/** One claim, for its owner, its approver or the admin who pays it. */
export function ClaimScreen({ route }: ClaimScreenProps) {
  const { id, scope = 'routed' } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useEmployee();
  const query = useQuery(getClaimOptions({ path: { id } }));
  const claim = getVisibleData(query);
  const action = claim?.availableAction;
  const isOwner = claim?.employeeId === viewer.id;
  const showClaim = (claimId: string) =>
    navigation.dispatch(CommonActions.setParams({ id: claimId }));

  const waitingClaims = useClaimApprovals(
    { state: 'waiting', scope },
    { enabled: claim !== undefined && !isOwner },
  );
  const queue = useReviewQueue({
    requestId: id,
    waitingPages: waitingClaims.data,
    openRequest: showClaim,
  });
  // Loads the next claim ahead, so that a decision opens it without a wait.
  useQuery({
    ...getClaimOptions({ path: { id: queue.nextId ?? id } }),
    enabled: action === 'decide',
  });

  // A review stays a review once the claim is approved, although an admin could then pay it.
  const [reviewedId, setReviewedId] = useState<string>();
  if (action === 'decide' && reviewedId !== id) setReviewedId(id);
  const isReviewing = reviewedId === id || queue.hasAdvanced;

  function editCopy(draftId: string) {
    showClaim(draftId);
    navigation.navigate('EditClaim', { id: draftId });
  }

  function renderFooter(shownClaim: Claim) {
    if (action === 'edit') return <DraftFooter draft={shownClaim} />;
    if (action === 'copy') return <CopyFooter claimId={id} onCopied={editCopy} />;
    if (action === 'reimburse' && !isReviewing) return <ReimbursementFooter claim={shownClaim} />;
    return (
      <DecisionFooter
        queue={queue}
        ownerName={shownClaim.employee.name}
        canDecide={action === 'decide'}
        sendDecision={(decision, note) =>
          (decision === 'approve' ? approveClaim : rejectClaim)({ path: { id }, body: { note } })
        }
        tags={CLAIM_TAGS}
        feature="claims"
      />
    );
  }

  return (
    <Screen
      title={t(isReviewing ? 'claims.detail.reviewTitle' : 'claims.detail.title')}
      actions={
        action === 'edit' ? <DeleteDraftButton claimId={id} /> : <QueuePosition queue={queue} />
      }
      footer={claim && renderFooter(claim)}
    >
      <ScrollContent key={id} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={SKELETON}>
          {(data) => <ClaimContent claim={data} isOwner={isOwner} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
