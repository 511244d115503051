import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFailureToast } from '@/components/form/useFailureToast';
import { AttachmentField } from '@/components/media/AttachmentField';
import { useAttachments } from '@/components/media/useAttachments';
import { Column, Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { useEmployee } from '@/hooks/useEmployee';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/hooks/useServices';
import { useStoredState } from '@/hooks/useStoredState';
import type { Attachment } from '@/services/AttachmentList';
import { createPost } from '@/services/generated/sdk.gen';
import type { Post } from '@/services/generated/types.gen';
import { countCharacters } from '@/utils/text';

import { storePost } from './postCache';

const MAX_POST_LENGTH = 2000;
const MAX_PHOTO_COUNT = 9;

function Author() {
  const { t } = useTranslation();
  const employee = useEmployee();
  return (
    <Row gap="md">
      <Avatar person={employee} />
      <Column fill>
        <AppText variant="bodyStrong">{employee.name}</AppText>
        <AppText variant="small" color="muted">
          {t('moments.composer.audience')}
        </AppText>
      </Column>
    </Row>
  );
}

type Draft = { id: string; text: string; photos: Attachment[] };
type PostFormProps = {
  initialDraft: Draft | null;
  saveDraft: (draft: Draft | null) => Promise<void>;
};

function PostForm({ initialDraft, saveDraft }: PostFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { system } = useDevice();
  const { formatNumber } = useFormatters();
  const { getErrorMessage } = useErrorMessages('moments');
  const [id, setId] = useState(() => initialDraft?.id ?? system.createUuid());
  const [text, setText] = useState(initialDraft?.text ?? '');
  const attachments = useAttachments({
    initialItems: initialDraft?.photos,
    onChange: changePhotos,
  });
  const characterCount = countCharacters(text);
  const photoCount = attachments.items.length;
  const isEmpty = characterCount === 0 && photoCount === 0;
  const isTooLong = characterCount > MAX_POST_LENGTH;

  const creation = useMutation({
    /** Resolves to null when a photo could not be uploaded, which its tile shows. */
    async mutationFn(): Promise<Post | null> {
      const photos = await attachments.uploadAll();
      if (!photos) return null;
      const { data } = await createPost({
        body: { id, text: text.trim(), photoUrls: photos.map(({ url }) => url) },
      });
      return data;
    },
    onError: useFailureToast(t('moments.newPost'), 'moments'),
    onSuccess(post) {
      if (!post) return;
      void saveDraft(null);
      storePost(queryClient, post);
      showToast({ title: t('moments.composer.posted') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  /** A failed attempt can have been stored, and the server would answer its id with that post. */
  function renewId(): string {
    const newId = system.createUuid();
    setId(newId);
    return newId;
  }

  function changeText(newText: string) {
    setText(newText);
    void saveDraft({ id: renewId(), text: newText, photos: attachments.items });
  }

  /** Also called when an upload ends, which is no edit. */
  function changePhotos(photos: Attachment[]) {
    void saveDraft({ id: photos.length === photoCount ? id : renewId(), text, photos });
  }

  return (
    <FormScreen
      title={t('moments.newPost')}
      error={creation.error ? getErrorMessage(creation.error) : undefined}
      isSaving={creation.isPending}
      hasUnsavedChanges={!isEmpty && !creation.isPending && !creation.data}
      onDiscard={() => void saveDraft(null)}
      buttons={
        <Button
          label={t('moments.composer.submit')}
          requiresNetwork
          isDisabled={isEmpty || isTooLong}
          isBusy={creation.isPending}
          onPress={creation.mutate}
          style={{ flex: 1 }}
        />
      }
    >
      <Author />
      <Column gap="xs">
        <TextField
          multiline
          label={t('moments.composer.text')}
          value={text}
          onChangeText={changeText}
          error={isTooLong ? t('moments.composer.tooLong', { limit: MAX_POST_LENGTH }) : undefined}
          style={{ minHeight: 140, maxHeight: 260 }}
        />
        <AppText
          variant="small"
          align="right"
          color="muted"
          tone={isTooLong ? 'danger' : undefined}
        >
          {formatNumber(characterCount)} / {formatNumber(MAX_POST_LENGTH)}
        </AppText>
      </Column>
      <AttachmentField
        label={t('moments.composer.photos')}
        hint={t('moments.composer.photoCount', { selected: photoCount, limit: MAX_PHOTO_COUNT })}
        addLabel={t('moments.composer.addPhotos')}
        attachments={attachments}
        limit={MAX_PHOTO_COUNT}
        sources={['camera', 'gallery']}
      />
    </FormScreen>
  );
}

export function NewPostScreen() {
  const { value: draft, setValue: saveDraft } = useStoredState<Draft>('postDraft');
  return draft === undefined ? null : <PostForm initialDraft={draft} saveDraft={saveDraft} />;
}
