import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';

const MAX_COMMENT_LENGTH = 500;

export type Decision = 'approve' | 'reject';

type CommentSheetProps = {
  /** The sheet is closed while this is null, and keeps the typed comment. */
  decision: Decision | null;
  ownerName: string;
  isBusy: boolean;
  error: string | undefined;
  onSubmit: (decision: Decision, note: string) => void;
  onClose: () => void;
};

/** Asks for a decision's comment, which a rejection must have. */
export function CommentSheet(props: CommentSheetProps) {
  const { decision, ownerName, isBusy, error, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const [comment, setComment] = useState('');
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  if (!decision) return null;

  const isCommentMissing = decision === 'reject' && comment.trim() === '';

  const submitComment = () => {
    setHasTriedToSubmit(true);
    if (!isCommentMissing) onSubmit(decision, comment.trim());
  };

  return (
    <Sheet isOpen onClose={onClose} title={t(`approvals.comment.${decision}.title`)}>
      <TextField
        label={t('approvals.comment.label')}
        hint={t('approvals.comment.hint', { name: ownerName })}
        error={hasTriedToSubmit && isCommentMissing ? t('approvals.comment.required') : undefined}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
      />
      {error ? <Notice isAlert tone="danger" title={error} /> : null}
      <Row gap="md" align="stretch">
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          variant={decision === 'reject' ? 'danger' : 'primary'}
          label={t(`approvals.comment.${decision}.confirm`)}
          requiresNetwork
          isBusy={isBusy}
          onPress={submitComment}
          style={{ flex: 1 }}
        />
      </Row>
    </Sheet>
  );
}
