import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/media/MediaImage';
import { ShareButton } from '@/components/media/ShareButton';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useSpokenChange } from '@/hooks/useSpokenMessage';
import type { NamedFile } from '@/services/mediaFiles';
import { createTheme, spacing, ThemeContext } from '@/theme';

const DISMISS_PULL_DISTANCE = 120;

type Size = { width: number; height: number };
type PhotoViewerParams = { photos: NamedFile[]; initialIndex: number };

/** The gallery limits panning to its item, so the item takes the photo's own shape. */
function Photo({ file, area }: { file: NamedFile; area: Size }) {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <MediaImage
      file={file}
      label={file.name}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio || 1, area)}
    />
  );
}

function PhotoViewer({ photos, initialIndex }: PhotoViewerParams) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [area, setArea] = useState<Size | null>(null);
  const currentPhoto = photos[index];
  const position = t('media.position', { number: index + 1, total: photos.length });
  useSpokenChange(position);

  function dismissOnPull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_PULL_DISTANCE) scheduleOnRN(goBack);
  }

  // Screen-reader users cannot swipe the gallery.
  const pager = photos.length > 1 && (
    <Row gap="xl" justify="center" style={{ paddingTop: spacing.md }}>
      <IconButton
        icon="chevron-back"
        label={t('common.previous')}
        isDisabled={index === 0}
        onPress={() => gallery.current?.setIndex(index - 1)}
      />
      <AppText variant="bodyStrong">{position}</AppText>
      <IconButton
        icon="chevron-forward"
        label={t('common.next')}
        isDisabled={index === photos.length - 1}
        onPress={() => gallery.current?.setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Screen
      title={null}
      actions={currentPhoto && <ShareButton file={currentPhoto} />}
      footer={<Column style={{ paddingBottom: bottom + spacing.lg }}>{pager}</Column>}
    >
      <StatusBar style="light" />
      <Column fill onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {area && (
          <Gallery
            ref={gallery}
            data={photos}
            initialIndex={initialIndex}
            gap={spacing.lg}
            windowSize={3}
            tapOnEdgeToItem={false}
            renderItem={(file) => <Photo file={file} area={area} />}
            onIndexChange={setIndex}
            onVerticalPull={dismissOnPull}
          />
        )}
      </Column>
    </Screen>
  );
}

/** Photos are shown on the dark theme, whichever theme the app has. */
export function PhotoViewerScreen({ route }: StaticScreenProps<PhotoViewerParams>) {
  const darkTheme = createTheme('dark', { usesSystemFont: useFormatters().locale === 'zh' });
  return (
    <ThemeContext value={darkTheme}>
      <PhotoViewer {...route.params} />
    </ThemeContext>
  );
}
