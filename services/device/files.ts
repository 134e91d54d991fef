import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { ExportType, Files } from '../files';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const SHARING_OPTIONS: Record<ExportType, SharingOptions> = {
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** Returns the path of `fileName` in the export directory, creating the directory if needed. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFiles: Files = {
  async pickFile() {
    // The picker filters by MIME type only, and a backup has none of its own.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async writeExport(fileName, bytes) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },
  readExport: (uri) => new File(uri).bytes(),
  shareExport: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
