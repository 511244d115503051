import { AppText } from '../AppText';
import type { ReviewQueue } from './useReviewQueue';

/** "1 of 3", for the `actions` of a review screen. */
export function QueuePosition({ queue }: { queue: ReviewQueue }) {
  return queue.positionLabel ? (
    <AppText variant="small" color="muted">
      {queue.positionLabel}
    </AppText>
  ) : null;
}
