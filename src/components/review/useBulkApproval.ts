import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeatureName, useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import { getApiError } from '@/services/apiErrors';

import { showToast } from '../Toast';
import { isConflict } from './isConflict';

export type BulkApprovalOptions = {
  approveRequest: (requestId: string) => Promise<unknown>;
  /** The query tags that a decision changes. */
  tags: readonly string[];
  /** Whose `errors` strings word a refusal. */
  feature: FeatureName;
};

/** Approves each request in turn. A refusal skips one request; a network failure stops the rest. */
async function approveEach(ids: readonly string[], approve: (id: string) => Promise<unknown>) {
  const approvedIds: string[] = [];
  const errors: unknown[] = [];
  for (const id of ids) {
    try {
      await approve(id);
      approvedIds.push(id);
    } catch (error) {
      errors.push(error);
      if (!getApiError(error)) break;
    }
  }
  return { approvedIds, errors };
}

/** The selection among `waitingIds`. A request that leaves the list leaves the selection. */
export function useBulkApproval(waitingIds: readonly string[], options: BulkApprovalOptions) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { getErrorMessage } = useErrorMessages(options.feature);
  const invalidateQueries = useInvalidateTags(options.tags);
  const [checkedIds, setCheckedIds] = useState<readonly string[] | null>(null);
  const selectedIds = waitingIds.filter((id) => checkedIds?.includes(id));

  const approval = useMutation({
    mutationFn: (ids: readonly string[]) => approveEach(ids, options.approveRequest),
    onSuccess({ approvedIds, errors }, ids) {
      invalidateQueries();
      const failure = errors.findLast((error) => !isConflict(error));
      setCheckedIds(failure ? ids.filter((id) => !approvedIds.includes(id)) : null);
      haptics.play(errors.length > 0 ? 'warning' : 'success');
      if (errors.length === 0) {
        showToast({ title: t('approvals.bulk.approved', { count: approvedIds.length }) });
        return;
      }
      showToast({
        tone: 'warning',
        title: t('approvals.bulk.partial', { approved: approvedIds.length, total: ids.length }),
        message: failure ? getErrorMessage(failure) : t('approvals.bulk.alreadyDecided'),
      });
    },
  });

  return {
    isSelecting: checkedIds !== null && (waitingIds.length > 0 || approval.isPending),
    selectedIds,
    isApproving: approval.isPending,
    /** `null` ends the selection. */
    setSelection: setCheckedIds,
    toggleRequest(id: string) {
      haptics.play('selection');
      setCheckedIds(
        selectedIds.includes(id)
          ? selectedIds.filter((selectedId) => selectedId !== id)
          : [...selectedIds, id],
      );
    },
    approveSelection: () => approval.mutate(selectedIds),
  };
}
