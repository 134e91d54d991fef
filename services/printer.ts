export interface Printer {
  /**
   * Renders `html` on A4 pages (595 × 842 pt) with no margins, as `fileName` in the export
   * directory, and resolves with its URI.
   */
  createPdf(html: string, fileName: string): Promise<string>;
  /** Opens the print dialog. Resolves whether the user printed or cancelled. */
  printPdf(uri: string): Promise<void>;
}
