import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PdfPosition } from '@/device/pdfViewer';
import { useDevice } from '@/hooks/useServices';
import type { MediaLocation } from '@/services/mediaFiles';
import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { QueryFallback } from '../QueryView';
import { SkeletonBlock } from '../Skeleton';
import { isAllowedDocumentLink, useOpenLink } from '../useOpenLink';
import { useLocalUri } from './useLocalUri';

type PdfViewProps = { file: MediaLocation; label: string; isKeptOffline?: boolean };

/** Downloads and shows a PDF, with every state. Place it directly in Screen. */
export function PdfView({ file, label, isKeptOffline }: PdfViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { PdfViewer } = useDevice();
  const openLink = useOpenLink();
  const [progress, setProgress] = useState(0);
  const [position, setPosition] = useState<PdfPosition | null>(null);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const query = useLocalUri(file, { isKeptOffline, onProgress: setProgress });
  const uri = query.data;

  if (uri === undefined) {
    const skeleton = (
      <>
        <ProgressBar fraction={progress} />
        <SkeletonBlock height={460} borderRadius={radius.input} />
      </>
    );
    return (
      <View style={styles.fallback}>
        <QueryFallback query={query} skeleton={skeleton} />
      </View>
    );
  }
  if (uri === unreadableUri) {
    return (
      <EmptyState
        icon="document-lock-outline"
        tone="neutral"
        title={t('media.unreadablePdf.title')}
        message={t('media.unreadablePdf.message')}
      />
    );
  }
  return (
    <View style={styles.pages}>
      <PdfViewer
        uri={uri}
        accessibilityLabel={label}
        onPositionChange={setPosition}
        onPressLink={(url) => isAllowedDocumentLink(url) && openLink(url)}
        onError={() => setUnreadableUri(uri)}
      />
      {position && position.pageCount > 1 && (
        <View style={[styles.position, { bottom: bottom + spacing.lg }]}>
          <AppText variant="smallStrong" color="page">
            {t('media.position', { number: position.pageNumber, total: position.pageCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fallback: { paddingHorizontal: spacing.lg },
  pages: { flex: 1, backgroundColor: colors.border },
  position: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
