import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { useFailureToast } from '@/components/form/useFailureToast';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormErrors } from '@/hooks/useFormErrors';
import { useNow } from '@/hooks/useNow';
import { useRequestIds } from '@/hooks/useRequestIds';
import { postAnnouncementMutation } from '@/services/generated/@tanstack/react-query.gen';

import { AddPhotoButton, PHOTO_UPLOAD_KEY } from './AddPhotoButton';
import { AnnouncementArticle } from './AnnouncementArticle';
import { useInvalidateAnnouncements } from './useInvalidateAnnouncements';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10_000;

type AnnouncementValues = { title: string; bodyMd: string };

/** Two steps, because a push to everyone cannot be taken back: write, then preview and post. */
export function PostAnnouncementScreen() {
  const { t } = useTranslation();
  const author = useEmployee();
  const nowMs = useNow();
  const getRequestId = useRequestIds();
  const showFailureToast = useFailureToast(t('announcements.post.title'), 'announcements');
  const [preview, setPreview] = useState<AnnouncementValues | null>(null);
  const form = useForm<AnnouncementValues>({ defaultValues: { title: '', bodyMd: '' } });
  const { errors, isDirty } = useFormState({ control: form.control });
  const showErrors = useFormErrors(form, 'announcements');
  const invalidateAnnouncements = useInvalidateAnnouncements();
  const isUploading = useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
  const post = useMutation({
    ...postAnnouncementMutation(),
    onSuccess() {
      invalidateAnnouncements();
      showToast({ title: t('announcements.post.done') });
    },
    onError(error) {
      setPreview(null);
      showErrors(error);
      showFailureToast(error);
    },
  });
  useAndroidBack(preview !== null && !post.isPending, () => setPreview(null));
  const rules = { validate: (text: string) => text.trim() !== '' || t('common.errors.required') };

  const showPreview = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setPreview(values);
  });

  function appendPhoto(url: string) {
    const bodyMd = `${form.getValues('bodyMd').trimEnd()}\n\n![](${url})\n\n`.trimStart();
    form.setValue('bodyMd', bodyMd, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('announcements.post.title')}
      error={errors.root?.message}
      isSaving={post.isPending}
      isSaved={post.isSuccess}
      hasUnsavedChanges={isDirty}
      buttons={
        preview ? (
          <>
            <Button
              variant="secondary"
              label={t('announcements.post.edit')}
              isDisabled={post.isPending}
              onPress={() => setPreview(null)}
              style={{ flex: 1 }}
            />
            <Button
              label={t('announcements.post.submit')}
              requiresNetwork
              isBusy={post.isPending}
              onPress={() => post.mutate({ body: { id: getRequestId(preview), ...preview } })}
              style={{ flex: 2 }}
            />
          </>
        ) : (
          <Button
            label={t('announcements.post.preview')}
            isDisabled={isUploading}
            onPress={showPreview}
            style={{ flex: 1 }}
          />
        )
      }
    >
      {preview ? (
        <>
          <Notice
            tone="info"
            icon="notifications-outline"
            title={t('announcements.post.previewNotice')}
          />
          <AnnouncementArticle {...preview} author={author} publishedAt={nowMs} />
        </>
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="title"
            rules={rules}
            label={t('announcements.post.titleLabel')}
            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('bodyMd')}
          />
          <FormTextField
            control={form.control}
            name="bodyMd"
            rules={rules}
            label={t('announcements.post.bodyLabel')}
            hint={t('announcements.post.bodyHint')}
            maxLength={MAX_BODY_LENGTH}
            multiline
            style={{ minHeight: 220 }}
          />
          <AddPhotoButton onUpload={appendPhoto} />
        </>
      )}
    </FormScreen>
  );
}
