import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportType, Files } from '../files';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const SHARING_OPTIONS: Record<ExportType, SharingOptions> = {
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** Creates an empty `fileName` in the export directory, replacing any such file. */
export function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  return file;
}

export const deviceFiles: Files = {
  async pickFile() {
    // The picker filters by MIME type only, and a backup has none of its own.
    // Android reads the provider's URI directly, so an oversized file is never copied.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (result.canceled) return null;
    const [{ name, uri, size }] = result.assets;
    const file = new File(uri);
    return { name, byteCount: size ?? file.size, readBytes: () => file.bytes() };
  },
  async writeExport(fileName, bytes) {
    const file = createExportFile(fileName);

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
