import { useNavigation } from '@react-navigation/native';

import { getMimeType, type NamedFile } from '@/services/mediaFiles';

import { useShareFile } from './useShareFile';

const VIEWABLE_IMAGE_PATTERN = /^image\/(jpeg|png|gif|webp)$/;

export function isViewableImage(file: NamedFile): boolean {
  return VIEWABLE_IMAGE_PATTERN.test(getMimeType(file));
}

export function isPdf(file: NamedFile): boolean {
  return getMimeType(file) === 'application/pdf';
}

export function useOpenMedia() {
  const navigation = useNavigation();
  const share = useShareFile();

  /** Opens a photo among the photos of `siblings`, a PDF in the reader, and shares anything else. */
  function openMedia(file: NamedFile, siblings: NamedFile[] = [file]): void {
    if (isViewableImage(file)) {
      const photos = siblings.filter(isViewableImage);
      navigation.navigate('PhotoViewer', {
        photos,
        initialIndex: Math.max(photos.indexOf(file), 0),
      });
    } else if (isPdf(file)) {
      navigation.navigate('PdfReader', { file });
    } else if (!share.isPending) {
      share.mutate(file);
    }
  }

  return { openMedia, isDownloading: share.isPending };
}
