import type { StaticScreenProps } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { PdfView } from '@/components/media/PdfView';
import { ShareButton } from '@/components/media/ShareButton';
import { Screen } from '@/components/Screen';
import type { NamedFile } from '@/services/mediaFiles';

export function PdfReaderScreen({ route }: StaticScreenProps<{ file: NamedFile }>) {
  const { file } = route.params;
  const title = (
    <AppText role="heading" variant="heading" numberOfLines={2}>
      {file.name}
    </AppText>
  );
  return (
    <Screen title={title} actions={<ShareButton file={file} />}>
      <PdfView file={file} label={file.name} />
    </Screen>
  );
}
