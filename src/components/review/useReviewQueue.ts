import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listItems, type PagedData } from '@/services/pagedData';

import { showToast } from '../Toast';
import type { Decision } from './CommentSheet';

type ReviewQueueOptions = {
  requestId: string;
  /** The data of the same infinite query that the waiting list shows. */
  waitingPages: PagedData<{ id: string }> | undefined;
  /** Shows another request on this screen, usually with `navigation.setParams({ id })`. */
  openRequest: (requestId: string) => void;
};

type DecisionResult = { decision: Decision; ownerName: string };

export type ReviewQueue = ReturnType<typeof useReviewQueue>;

/** Leads an approver through the waiting requests. Call it in the screen, which stays mounted. */
export function useReviewQueue({ requestId, waitingPages, openRequest }: ReviewQueueOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [finishedIds, setFinishedIds] = useState<readonly string[]>([]);
  const [previousResult, setPreviousResult] = useState<DecisionResult>();

  // The list is refetched after each decision; until then it still holds the finished requests.
  const remainingIds = listItems(waitingPages)
    .map(({ id }) => id)
    .filter((id) => !finishedIds.includes(id));
  const index = remainingIds.indexOf(requestId);
  const nextId = remainingIds[index + 1] ?? remainingIds.find((id) => id !== requestId);
  const loadedCount = finishedIds.length + remainingIds.length;
  const total = waitingPages?.pages.at(-1)?.nextCursor ? `${loadedCount}+` : loadedCount;

  const describeResult = ({ decision, ownerName }: DecisionResult) =>
    t(`approvals.result.${decision}`, { name: ownerName });

  /** Opens the next waiting request, or leaves the screen after the last one. */
  function openNext(result?: DecisionResult): void {
    if (nextId) {
      setFinishedIds([...finishedIds, requestId]);
      setPreviousResult(result);
      openRequest(nextId);
      return;
    }
    if (result) showToast({ title: describeResult(result) });
    navigation.goBack();
  }

  return {
    requestId,
    /** "1 of 3"; undefined when the request is not in the queue. */
    positionLabel:
      index < 0
        ? undefined
        : t('approvals.position', { position: finishedIds.length + index + 1, total }),
    previousResult: previousResult && describeResult(previousResult),
    hasAdvanced: finishedIds.length > 0,
    nextId,
    openNext,
  };
}
