export type PdfPosition = { pageNumber: number; pageCount: number };

export type PdfViewerProps = {
  /** A local URI from `FileService.findUri`. */
  uri: string;
  accessibilityLabel: string;
  onPositionChange: (position: PdfPosition) => void;
  onError: () => void;
};
