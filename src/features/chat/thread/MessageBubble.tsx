import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getNameTone } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LinkedText, listLinkUrls } from '@/components/LinkedText';
import { MediaImage } from '@/components/media/MediaImage';
import { isPdf, isViewableImage, useOpenMedia } from '@/components/media/useOpenMedia';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useOpenLink } from '@/components/useOpenLink';
import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/hooks/useServices';
import { getMimeType, type NamedFile } from '@/services/mediaFiles';
import { createStyles, spacing, useTheme } from '@/theme';

import { formatFileSize } from './fileSize';
import type { ThreadEntry } from './threadEntries';

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 6;

type BubbleProps = { entry: ThreadEntry; showsName: boolean; threadFiles: NamedFile[] };
type FileBubbleProps = BubbleProps & { file: NonNullable<ThreadEntry['file']> };

/** The corners on the sender's side are tight where bubbles of one group meet, and at its end. */
function getCorners({ isOwn, startsGroup }: ThreadEntry) {
  const topRadius = startsGroup ? BUBBLE_RADIUS : TAIL_RADIUS;
  return isOwn
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: TAIL_RADIUS }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: TAIL_RADIUS };
}

/** On screen only a bubble's side and colour say who sent it, so its label names the sender. */
function useBubbleLabel(
  { isOwn, sender, unsent, createdAt }: ThreadEntry,
  content: string,
): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const message = t('chat.preview', { name: isOwn ? t('chat.you') : sender.name, text: content });
  if (!unsent) return `${message}, ${formatTime(createdAt)}`;
  return unsent.errorCode === null ? `${message}, ${t('chat.thread.sending')}` : message;
}

function SenderName({ entry }: { entry: ThreadEntry }) {
  return (
    <AppText variant="smallStrong" tone={getNameTone(entry.sender.name)} numberOfLines={1}>
      {entry.sender.name}
    </AppText>
  );
}

function TextBubble({ entry, showsName }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { clipboard, haptics } = useDevice();
  const { isOwn, text, unsent } = entry;
  const openLink = useOpenLink();
  const label = useBubbleLabel(entry, text);
  // VoiceOver cannot focus a link inside the bubble.
  const linkActions = listLinkUrls(text).map((url) => ({
    name: url,
    label: t('media.open', { name: url }),
  }));
  const timeColor = isOwn ? 'onAccent' : 'muted';

  async function copyText() {
    haptics.play('selection');
    await clipboard.copyText(text);
    showToast({ title: t('chat.thread.copied'), icon: 'copy-outline' });
  }

  return (
    <Pressable
      role="group"
      aria-label={label}
      onLongPress={copyText}
      accessibilityActions={[{ name: 'longpress', label: t('chat.thread.copy') }, ...linkActions]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'longpress' ? copyText() : openLink(actionName)
      }
      style={({ pressed }) => [
        styles.bubble,
        isOwn && styles.ownBubble,
        getCorners(entry),
        pressed && styles.pressed,
      ]}
    >
      {showsName && <SenderName entry={entry} />}
      <View style={styles.textLine}>
        <AppText color={isOwn ? 'onAccent' : 'text'} style={styles.shrinking}>
          <LinkedText text={text} />
        </AppText>
        {!unsent && (
          <AppText variant="small" color={timeColor} style={styles.time}>
            {formatTime(entry.createdAt)}
          </AppText>
        )}
        {unsent?.errorCode === null && (
          <View accessible role="img" aria-label={t('chat.thread.sending')} style={styles.sending}>
            <Icon name="time-outline" size={14} color={timeColor} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

function ImageBubble({ entry, file, showsName, threadFiles }: FileBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { openMedia } = useOpenMedia();
  const isGif = getMimeType(file) === 'image/gif';
  const kind = t(isGif ? 'chat.kinds.gif' : 'chat.kinds.photo');
  const aspectRatio = Math.min(Math.max((file.width ?? 1) / (file.height ?? 1), 0.7), 2);
  const time = formatTime(entry.createdAt);
  const label = useBubbleLabel(entry, kind);

  return (
    <Touchable
      aria-label={label}
      onPress={() => openMedia(file, threadFiles)}
      style={[styles.imageBubble, getCorners(entry)]}
    >
      {showsName && (
        <View style={styles.imageName}>
          <SenderName entry={entry} />
        </View>
      )}
      <MediaImage file={file} isThumbnail={!isGif} style={{ aspectRatio }} />
      {!entry.unsent && (
        <View style={styles.imageTime}>
          <AppText variant="caption">{isGif ? `${kind} · ${time}` : time}</AppText>
        </View>
      )}
    </Touchable>
  );
}

function DocumentBubble({ entry, file, showsName }: FileBubbleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatters();
  const { openMedia, isDownloading } = useOpenMedia();
  const size = formatFileSize(file.sizeBytes, formatNumber);
  const label = useBubbleLabel(entry, `${file.name}, ${size}`);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isDownloading}
      onPress={() => openMedia(file)}
      style={[styles.bubble, styles.documentBubble, getCorners(entry)]}
    >
      {showsName && <SenderName entry={entry} />}
      <View style={styles.document}>
        <IconTile
          icon={isPdf(file) ? 'document-text-outline' : 'document-outline'}
          tone={isPdf(file) ? 'danger' : 'info'}
        />
        <Column style={styles.shrinking}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="small" color="muted">
            {entry.unsent ? size : `${size} · ${formatTime(entry.createdAt)}`}
          </AppText>
        </Column>
        {isDownloading && <ActivityIndicator aria-hidden color={colors.muted} />}
      </View>
    </Touchable>
  );
}

export function MessageBubble(props: BubbleProps) {
  const { id, file } = props.entry;
  if (!file) return <TextBubble {...props} />;
  // The key keeps a download's state from following the recycled row to another message.
  return isViewableImage(file) ? (
    <ImageBubble {...props} file={file} />
  ) : (
    <DocumentBubble key={id} {...props} file={file} />
  );
}

const useStyles = createStyles(({ colors }) => {
  const frame = {
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return {
    bubble: {
      ...frame,
      maxWidth: '86%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    ownBubble: { borderColor: colors.accent, backgroundColor: colors.accent },
    pressed: { opacity: 0.8 },
    shrinking: { flexShrink: 1, minWidth: 0 },
    textLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      columnGap: spacing.sm,
    },
    time: { marginLeft: 'auto', fontSize: 12 },
    sending: { marginLeft: 'auto', height: 18, justifyContent: 'center' },
    imageBubble: { ...frame, width: '72%', maxWidth: 280, overflow: 'hidden' },
    imageName: { paddingHorizontal: spacing.md, paddingVertical: 6 },
    imageTime: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: BUBBLE_RADIUS,
      backgroundColor: colors.card,
    },
    documentBubble: { gap: spacing.xs, paddingVertical: 10 },
    document: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  };
});
