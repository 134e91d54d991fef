import type { Files } from '@/services/files';
import type { Printer } from '@/services/printer';

export interface MemoryFile {
  name: string;
  bytes: Uint8Array;
}

export interface MemoryFiles extends Files {
  /** The result of `pickFile`; null is a cancellation. */
  fileToPick: MemoryFile | null;
  /** The URI of an export is its file name. */
  exportsByUri: Map<string, Uint8Array>;
  sharedFiles: MemoryFile[];
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    fileToPick: null,
    exportsByUri: new Map(),
    sharedFiles: [],
    async pickFile() {
      if (!files.fileToPick) return null;
      const { name, bytes } = files.fileToPick;
      return { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    async writeExport(fileName, bytes) {
      files.exportsByUri.set(fileName, bytes);
      return fileName;
    },
    async readExport(uri) {
      const bytes = files.exportsByUri.get(uri);
      if (!bytes) throw new Error(`export ${uri} does not exist`);
      return bytes;
    },
    async shareExport(uri) {
      files.sharedFiles.push({ name: uri, bytes: await files.readExport(uri) });
    },
    deleteTemporaryFiles: async () => files.exportsByUri.clear(),
  };
  return files;
}

export interface FakePrinter extends Printer {
  printedUris: string[];
}

/** Its "PDF" is an export that holds the HTML. */
export function createFakePrinter(files: Files): FakePrinter {
  const printedUris: string[] = [];
  return {
    printedUris,
    createPdf: (html, fileName) => files.writeExport(fileName, new TextEncoder().encode(html)),
    async printPdf(uri) {
      printedUris.push(uri);
    },
  };
}
