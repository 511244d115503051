import type { LocalFile } from './files';

export interface PrinterService {
  /** Renders `html` on A4 pages into a temporary file. `name` includes the extension. */
  printToPdf(request: { html: string; name: string }): Promise<LocalFile>;
}
