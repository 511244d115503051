import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { useOpenMedia } from '@/components/media/useOpenMedia';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { MediaFile } from '@/services/generated/types.gen';
import { radius } from '@/theme';

/** For 1 to 9 photos, the number in each row. Every row is full. */
const ROW_LENGTHS = [[1], [2], [1, 2], [2, 2], [2, 3], [3, 3], [1, 3, 3], [2, 3, 3], [3, 3, 3]];
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

export function splitIntoRows<Item>(items: Item[]): Item[][] {
  const remainingItems = [...items];
  return (ROW_LENGTHS[items.length - 1] ?? []).map((length) => remainingItems.splice(0, length));
}

export function PhotoGrid({ photos }: { photos: MediaFile[] }) {
  const { t } = useTranslation();
  const { openMedia } = useOpenMedia();

  function getAspectRatio({ width, height }: MediaFile, rowLength: number): number {
    if (rowLength > 1) return 1;
    if (photos.length > 1 || !width || !height) return MAX_ASPECT_RATIO;
    return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  }

  return (
    <Column gap="xs">
      {splitIntoRows(photos).map((row, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {row.map((photo, columnIndex) => (
            <Touchable
              key={columnIndex}
              aria-label={t('moments.photo', {
                number: photos.indexOf(photo) + 1,
                total: photos.length,
              })}
              onPress={() => openMedia(photo, photos)}
              style={styles.cell}
            >
              <MediaImage
                file={photo}
                isThumbnail={row.length > 1 && photo.kind !== 'gif'}
                style={[styles.image, { aspectRatio: getAspectRatio(photo, row.length) }]}
              />
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, image: { borderRadius: radius.input } });
