import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedFile } from '@/services/mediaFiles';
import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { MediaImage } from './MediaImage';
import { isPdf, isViewableImage, useOpenMedia } from './useOpenMedia';

/** One cell of a three-column grid. */
export function GridCell({ isLarge, children }: { isLarge?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.cell, isLarge && styles.largeCell]}>{children}</View>;
}

type MediaTileProps = { file: NamedFile; siblings: NamedFile[] };

/** Fills its GridCell with a preview that opens the file. */
export function MediaTile({ file, siblings }: MediaTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMedia } = useOpenMedia();
  return (
    <Touchable
      aria-label={t('media.open', { name: file.name })}
      onPress={() => openMedia(file, siblings)}
      style={styles.tile}
    >
      {isViewableImage(file) ? (
        <MediaImage file={file} isThumbnail style={StyleSheet.absoluteFill} />
      ) : (
        <Column fill gap="xs" align="center" justify="center" style={styles.document}>
          <Icon
            name={isPdf(file) ? 'document-text-outline' : 'document-outline'}
            tone={isPdf(file) ? 'danger' : 'neutral'}
            size={28}
          />
          <AppText variant="caption" align="center" numberOfLines={2} style={styles.name}>
            {file.name}
          </AppText>
        </Column>
      )}
    </Touchable>
  );
}

/** A record's files, read-only. `isLarge` gives two columns, for a screen that reviews them. */
export function MediaGrid({ files, isLarge }: { files: NamedFile[]; isLarge?: boolean }) {
  return (
    <Row wrap gap="sm">
      {files.map((file) => (
        <GridCell key={'url' in file ? file.url : file.path} isLarge={isLarge}>
          <MediaTile file={file} siblings={files} />
        </GridCell>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { width: '31.4%', maxWidth: 132, aspectRatio: 1 },
  largeCell: { width: '48.5%', maxWidth: 200, aspectRatio: 0.8 },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  document: { padding: spacing.sm },
  name: { alignSelf: 'stretch' },
}));
