import { useTranslation } from 'react-i18next';

import type { NamedFile } from '@/services/mediaFiles';

import { IconButton } from '../IconButton';
import { useShareFile } from './useShareFile';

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
