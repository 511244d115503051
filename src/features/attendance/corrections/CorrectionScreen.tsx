import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView } from '@/components/QueryView';
import { CancellationFooter } from '@/components/review/CancellationFooter';
import { DecisionFooter } from '@/components/review/DecisionFooter';
import { QueuePosition } from '@/components/review/QueuePosition';
import type { ReviewScope } from '@/components/review/ScopeSwitch';
import { useReviewQueue } from '@/components/review/useReviewQueue';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock } from '@/components/Skeleton';
import { useEmployee } from '@/hooks/useEmployee';
import { getCorrectionOptions } from '@/services/generated/@tanstack/react-query.gen';
import {
  approveCorrection,
  cancelCorrection,
  rejectCorrection,
} from '@/services/generated/sdk.gen';

import { CorrectionDetails } from './CorrectionDetails';
import { CORRECTION_TAGS } from './correctionTags';
import { useCorrectionApprovals } from './useCorrectionApprovals';

const DECISION_REQUESTS = { approve: approveCorrection, reject: rejectCorrection };

/** Serves the owner of a correction and its approver. */
export function CorrectionScreen({
  route,
}: StaticScreenProps<{ id: string; scope?: ReviewScope }>) {
  const { id, scope = 'routed' } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useEmployee();
  const query = useQuery(getCorrectionOptions({ path: { id } }));
  const correction = getVisibleData(query);
  const isOwn = correction?.employee.id === viewer.id;
  const waitingQuery = useCorrectionApprovals(
    { state: 'waiting', scope },
    { enabled: correction !== undefined && !isOwn },
  );
  const queue = useReviewQueue({
    requestId: id,
    waitingPages: waitingQuery.data,
    openRequest: (nextId) => navigation.setParams({ id: nextId }),
  });

  function renderFooter() {
    if (!correction) return null;
    if (correction.canCancel) {
      return (
        <CancellationFooter
          cancelRequest={() => cancelCorrection({ path: { id } })}
          texts={t('attendance.corrections.cancel', { returnObjects: true })}
          tags={CORRECTION_TAGS}
          feature="attendance"
        />
      );
    }
    return (
      <DecisionFooter
        queue={queue}
        ownerName={correction.employee.name}
        canDecide={correction.canDecide}
        sendDecision={(decision, note) =>
          DECISION_REQUESTS[decision]({ path: { id }, body: { note } })
        }
        tags={CORRECTION_TAGS}
        feature="attendance"
      />
    );
  }

  return (
    <Screen
      title={t('attendance.corrections.one')}
      actions={<QueuePosition queue={queue} />}
      footer={renderFooter()}
    >
      <ScrollContent key={id} onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={110} />
              <SkeletonBlock height={150} />
              <SkeletonBlock height={110} />
            </>
          }
        >
          {(record) => <CorrectionDetails correction={record} isOwn={isOwn} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
