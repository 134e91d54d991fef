import { printAsync, printToFileAsync } from 'expo-print';

import { A4_PAGE_POINTS } from '@/constants/paper';

import type { Printer } from '../printer';
import { createExportFile } from './files';

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: Printer = {
  async createPdf(html, fileName) {
    // The PDF is taken as base64 because Expo Go denies access to the directory that it is
    // written in.
    const { base64 } = await printToFileAsync({
      html,
      base64: true,
      ...A4_PAGE_POINTS,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Rows have a fixed height, so Android's text size setting must not apply.
      textZoom: 100,
    });
    if (!base64) throw new Error(`printToFileAsync returned no base64 for fileName ${fileName}`);
    const file = createExportFile(fileName);
    file.write(base64, { encoding: 'base64' });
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
