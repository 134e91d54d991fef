import type { Files, PickedFile } from '@/services/files';
import type { Printer } from '@/services/printer';

import { createMemoryFiles } from '../standIns/files';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

/** Picks with a file input and shares by downloading. */
export function createBrowserFiles(): Files {
  const memoryFiles = createMemoryFiles();
  return {
    ...memoryFiles,
    pickFile,
    async shareExport(uri) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([new Uint8Array(await memoryFiles.readExport(uri))]),
      );
      link.download = uri;
      link.click();
    },
  };
}

/** A page cannot write a PDF, so the export holds the HTML, and printing opens it in a window. */
export function createBrowserPrinter(files: Files): Printer {
  return {
    createPdf: (html, fileName) =>
      files.writeExport(`${fileName}.html`, new TextEncoder().encode(html)),
    async printPdf(uri) {
      const blob = new Blob([new Uint8Array(await files.readExport(uri))], { type: 'text/html' });
      const printWindow = window.open(URL.createObjectURL(blob));
      printWindow?.addEventListener('load', () => printWindow.print());
    },
  };
}
