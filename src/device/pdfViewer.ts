export type PdfPosition = { pageNumber: number; pageCount: number };

export type PdfViewerProps = {
  /** A local URI from `FileService.findUri`. */
  uri: string;
  accessibilityLabel: string;
  onPositionChange: (position: PdfPosition) => void;
  /** The viewer follows a link to another page itself, and opens no URL. */
  onPressLink: (url: string) => void;
  onError: () => void;
};
