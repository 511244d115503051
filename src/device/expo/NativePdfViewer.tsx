import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../pdfViewer';

const FIT_WIDTH = 0;

export function NativePdfViewer({
  uri,
  accessibilityLabel,
  onPositionChange,
  onPressLink,
  onError,
}: PdfViewerProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.page}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        onLoadComplete={(pageCount) => onPositionChange({ pageNumber: 1, pageCount })}
        onPageChanged={(pageNumber, pageCount) => onPositionChange({ pageNumber, pageCount })}
        onPressLink={onPressLink}
        onError={onError}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: 'transparent' } });
