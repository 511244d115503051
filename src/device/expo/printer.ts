import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { TEMPORARY_DIRECTORY } from '../files';
import type { PrinterService } from '../printer';
import { prepareFile } from './storagePaths';

const A4_POINTS = { width: 595, height: 842 };

export const expoPrinter: PrinterService = {
  async printToPdf({ html, name }) {
    // `textZoom` stops Android from applying the user's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    const path = `${TEMPORARY_DIRECTORY}/printed/${randomUUID()}.pdf`;
    await new File(uri).move(prepareFile(path));
    return { path, name, mimeType: 'application/pdf' };
  },
};
