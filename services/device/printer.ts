import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { A4_PAGE_POINTS } from '@/constants/paper';

import type { Printer } from '../printer';
import { prepareExportFile } from './files';

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: Printer = {
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_PAGE_POINTS,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Rows have a fixed height, so Android's text size setting must not apply.
      textZoom: 100,
    });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
