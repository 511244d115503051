import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { usePickFiles } from '@/components/media/usePickFiles';
import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useServices } from '@/hooks/useServices';
import { uploadFile } from '@/services/uploads';

export const PHOTO_UPLOAD_KEY = ['announcementPhoto'];

export function AddPhotoButton({ onUpload }: { onUpload: (url: string) => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const pickFiles = usePickFiles();
  const { getErrorMessage } = useErrorMessages('media');
  const upload = useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    async mutationFn() {
      const [photo] = await pickFiles({ source: 'gallery', limit: 1 });
      if (!photo) return;
      const { url } = await uploadFile(services, photo).finally(() =>
        services.device.files.deleteFile(photo.path),
      );
      onUpload(url);
    },
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });
  return (
    <Button
      variant="secondary"
      icon="image-outline"
      label={t('announcements.post.addPhoto')}
      requiresNetwork
      isBusy={upload.isPending}
      onPress={upload.mutate}
    />
  );
}
