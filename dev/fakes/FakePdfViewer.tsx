import { View } from 'react-native';

import type { PdfViewerProps } from '@/device/pdfViewer';

/** Chromium's own PDF viewer. Jest renders the frame as an inert element. */
export function FakePdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return (
    <View role="document" accessibilityLabel={accessibilityLabel} style={{ flex: 1 }}>
      <iframe src={`${uri}#toolbar=0&view=FitH`} title="PDF" style={{ flex: 1, border: 0 }} />
    </View>
  );
}
