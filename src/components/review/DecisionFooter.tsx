import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type FeatureName, useErrorMessages } from '@/hooks/useErrorMessages';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { ScreenFooter } from '../Screen';
import { Column, Row } from '../Stack';
import { showToast } from '../Toast';
import { CommentSheet, type Decision } from './CommentSheet';
import { isConflict } from './isConflict';
import type { ReviewQueue } from './useReviewQueue';

/** The next request's buttons appear under the finger, where a double tap would approve it. */
const DOUBLE_TAP_GUARD_MS = 500;

type DecisionFooterProps = {
  queue: ReviewQueue;
  ownerName: string;
  /** Whether the request is still waiting and the viewer may decide it. */
  canDecide: boolean;
  sendDecision: (decision: Decision, note: string) => Promise<unknown>;
  /** The query tags that a decision changes. */
  tags: readonly string[];
  /** Whose `errors` strings word a refusal. */
  feature: FeatureName;
};

/** Approve and Reject, for the `footer` of a review screen. It draws nothing for other viewers. */
export function DecisionFooter(props: DecisionFooterProps) {
  return <RequestDecision key={props.queue.requestId} {...props} />;
}

function useDoubleTapGuard(isNeeded: boolean): boolean {
  const [isActive, setIsActive] = useState(isNeeded);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}

function RequestDecision(props: DecisionFooterProps) {
  const { queue, ownerName, canDecide, sendDecision } = props;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { getErrorMessage } = useErrorMessages(props.feature);
  const invalidateQueries = useInvalidateTags(props.tags);
  const isGuarded = useDoubleTapGuard(queue.hasAdvanced);
  const [wasDecidable] = useState(canDecide);
  const [sheetDecision, setSheetDecision] = useState<Decision | null>(null);
  const submission = useMutation({
    mutationFn: (input: { decision: Decision; note: string }) =>
      sendDecision(input.decision, input.note),
    onSettled: invalidateQueries,
  });

  function decide(decision: Decision, note: string) {
    // These callbacks do not run if the approver has left the screen meanwhile.
    submission.mutate(
      { decision, note },
      {
        onSuccess() {
          haptics.play('success');
          setSheetDecision(null);
          queue.openNext({ decision, ownerName });
        },
        onError(error) {
          haptics.play('error');
          if (!isConflict(error)) return;
          setSheetDecision(null);
          showToast({ tone: 'warning', title: t('approvals.alreadyDecided') });
        },
      },
    );
  }

  // The live update of this very decision can arrive before its response.
  const isDeciding = submission.isPending || submission.isSuccess;
  if (!canDecide && !isDeciding) {
    return queue.nextId && (wasDecidable || queue.hasAdvanced) ? (
      <ScreenFooter>
        <Button label={t('approvals.next')} onPress={queue.openNext} style={styles.button} />
      </ScreenFooter>
    ) : null;
  }

  const isDisabled = isGuarded || isDeciding;
  const isApproving = isDeciding && submission.variables.decision === 'approve';
  const error =
    submission.error && !isConflict(submission.error)
      ? getErrorMessage(submission.error)
      : undefined;

  return (
    <ScreenFooter>
      <Column fill gap="md">
        {error && !sheetDecision ? <Notice isAlert tone="danger" title={error} /> : null}
        {!error && queue.previousResult ? (
          <Notice isAlert tone="neutral" icon="checkmark-done" title={queue.previousResult} />
        ) : null}
        <Row gap="sm">
          <IconButton
            variant="plain"
            icon="chatbubble-ellipses-outline"
            label={t('approvals.comment.add')}
            requiresNetwork
            isDisabled={isDisabled}
            onPress={() => setSheetDecision('approve')}
          />
          <Button
            variant="danger"
            label={t('approvals.reject')}
            requiresNetwork
            isDisabled={isDisabled}
            onPress={() => setSheetDecision('reject')}
            style={styles.button}
          />
          <Button
            icon="checkmark"
            label={t('approvals.approve')}
            requiresNetwork
            isBusy={isApproving}
            isDisabled={isDisabled && !isApproving}
            onPress={() => decide('approve', '')}
            style={styles.button}
          />
        </Row>
      </Column>
      <CommentSheet
        decision={sheetDecision}
        ownerName={ownerName}
        isBusy={isDeciding}
        error={error}
        onSubmit={decide}
        onClose={() => setSheetDecision(null)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
