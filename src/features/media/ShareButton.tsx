import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useShareFile } from '@/components/media/useShareFile';
import type { NamedFile } from '@/services/mediaFiles';

export function ShareButton({ file }: { file: NamedFile }) {
  const { t } = useTranslation();
  const share = useShareFile();
  return (
    <IconButton
      icon="share-outline"
      label={t('media.share')}
      isDisabled={share.isPending}
      onPress={() => share.mutate(file)}
    />
  );
}
