export interface PickedFile {
  name: string;
  /** Available before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export type ExportType = 'backup' | 'csv' | 'pdf';

export interface Files {
  /** Opens the document picker for any file type. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /**
   * Writes `fileName` in the export directory, replacing any such file, and resolves with its URI.
   */
  writeExport(fileName: string, bytes: Uint8Array): Promise<string>;
  readExport(uri: string): Promise<Uint8Array>;
  /** Opens the share sheet. Resolves whether the user shared the file or cancelled. */
  shareExport(uri: string, type: ExportType): Promise<void>;
  /** Deletes exports, printed PDFs and the picker's copies. */
  deleteTemporaryFiles(): Promise<void>;
}
