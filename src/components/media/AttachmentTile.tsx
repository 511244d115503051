import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type Attachment, getUploadedFile } from '@/services/AttachmentList';
import { isRetryableUploadError } from '@/services/uploads';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { GridCell, MediaTile } from './MediaGrid';
import type { Attachments } from './useAttachments';

type AttachmentTileProps = { item: Attachment; attachments: Attachments };

function UploadState({ item, attachments }: AttachmentTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { name } = item.file;

  if (item.errorCode && !isRetryableUploadError(item.errorCode)) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.failure]}>
        <Icon name="alert-circle" tone="danger" size={26} />
      </View>
    );
  }
  if (!isOnline) {
    return (
      <View style={[styles.status, styles.waiting]}>
        <AppText variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t('media.waiting')}
        </AppText>
      </View>
    );
  }
  if (item.errorCode) {
    return (
      <Touchable
        aria-label={t('media.retryUpload', { name })}
        onPress={() => attachments.retryItem(item.id)}
        style={[StyleSheet.absoluteFill, styles.failure]}
      >
        <Icon name="refresh" tone="danger" size={24} />
        <AppText variant="caption" tone="danger" align="center" maxFontSizeMultiplier={1.3}>
          {t('common.retry')}
        </AppText>
      </Touchable>
    );
  }
  const progress = attachments.active?.id === item.id ? attachments.active.progress : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading', { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.status}
    >
      {/* A sliver shows that the bar is not an empty decoration. */}
      <ProgressBar fraction={Math.max(progress, 0.08)} />
    </View>
  );
}

export function AttachmentTile({ item, attachments }: AttachmentTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GridCell>
      <MediaTile file={item.file} siblings={attachments.items.map(({ file }) => file)} />
      {getUploadedFile(item) === null && <UploadState item={item} attachments={attachments} />}
      <Touchable
        aria-label={t('media.remove', { name: item.file.name })}
        onPress={() => attachments.removeItem(item.id)}
        style={styles.removeTarget}
      >
        <View style={styles.removeButton}>
          <Icon name="close" size={15} color="page" />
        </View>
      </Touchable>
    </GridCell>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  status: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  waiting: { alignItems: 'center', paddingVertical: 2 },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: tones.danger.foreground,
    borderRadius: radius.input,
    backgroundColor: tones.danger.background,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeButton: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
