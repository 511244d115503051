import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import type { Claim } from '@/services/generated/types.gen';

import { CLAIM_TAGS, useClaimCacheUpdate } from '../queries';

/** Reports the result of an action on the claim screen. A failure refetches the current status. */
export function useClaimFeedback() {
  const { haptics } = useDevice();
  const { getErrorMessage } = useErrorMessages('claims');
  const updateCache = useClaimCacheUpdate();
  const invalidateQueries = useInvalidateTags(CLAIM_TAGS);
  return {
    reportSuccess(claim: Claim, title: string) {
      updateCache(claim);
      haptics.play('success');
      showToast({ title });
    },
    reportFailure(error: unknown) {
      invalidateQueries();
      haptics.play('error');
      showToast({ tone: 'danger', title: getErrorMessage(error) });
    },
  };
}
