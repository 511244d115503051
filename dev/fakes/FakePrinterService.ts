import { TEMPORARY_DIRECTORY } from '@/device/files';
import type { PrinterService } from '@/device/printer';
import type { FakeFileService } from './FakeFileService';

/** Stores the HTML itself, so sharing the file in Chromium downloads `<name>.html`. */
export class FakePrinterService implements PrinterService {
  readonly printedPages: string[] = [];

  constructor(private readonly files: FakeFileService) {}

  async printToPdf({ html, name }: { html: string; name: string }) {
    this.printedPages.push(html);
    const path = `${TEMPORARY_DIRECTORY}/printed/${name}`;
    await this.files.store.setBlob(path, new Blob([html], { type: 'text/html' }));
    return { path, name, mimeType: 'application/pdf' };
  }
}
