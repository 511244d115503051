import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { InputBar } from '@/components/form/InputBar';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useDevice } from '@/hooks/useServices';
import {
  createCommentMutation,
  listCommentsInfiniteQueryKey,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Comment } from '@/services/generated/types.gen';
import { type PagedData, prependItem } from '@/services/pagedData';

import { refreshPost } from './postCache';

const MAX_COMMENT_LENGTH = 1000;

export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const path = { id: postId };
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { system } = useDevice();
  const { getErrorMessage } = useErrorMessages('moments');
  const [draft, setDraft] = useState('');
  const creation = useMutation({
    ...createCommentMutation(),
    onSuccess(comment, { body }) {
      // Text that was typed during the request stays.
      setDraft((text) => text.replace(body.text, '').trimStart());
      queryClient.setQueryData<PagedData<Comment>>(
        listCommentsInfiniteQueryKey({ path }),
        (comments) => comments && prependItem(comments, comment),
      );
      void refreshPost(queryClient, postId);
      onSent();
    },
  });

  function sendComment(text: string) {
    // A failed attempt can have been stored, so its retry keeps the id.
    const failedBody = creation.isError ? creation.variables.body : null;
    creation.mutate({
      path,
      body: failedBody?.text === text ? failedBody : { id: system.createUuid(), text },
    });
  }

  return (
    <>
      <InputBar
        label={t('moments.comments.input')}
        sendLabel={t('moments.comments.send')}
        value={draft}
        onChangeText={setDraft}
        onSend={sendComment}
        maxCharacterCount={MAX_COMMENT_LENGTH}
        tooLongMessage={t('moments.comments.tooLong', { limit: MAX_COMMENT_LENGTH })}
        isBusy={creation.isPending}
        error={creation.error ? getErrorMessage(creation.error) : undefined}
      />
      <DiscardPrompt hasUnsavedChanges={draft.trim() !== ''} />
    </>
  );
}
