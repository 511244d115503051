import { PdfReaderScreen } from './PdfReaderScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

// Both open from forms too, and on iOS only a modal can cover a modal.
export const mediaScreens = {
  PhotoViewer: {
    screen: PhotoViewerScreen,
    options: { presentation: 'fullScreenModal', animation: 'fade' },
  },
  PdfReader: { screen: PdfReaderScreen, options: { presentation: 'fullScreenModal' } },
} as const;
