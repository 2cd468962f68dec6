export interface ExportFile {
  name: string;
  uri: string;
  mimeType: 'text/csv' | 'application/zip' | 'application/pdf';
}

export interface ExportFiles {
  writeFile: (
    name: string,
    mimeType: ExportFile['mimeType'],
    bytes: Uint8Array,
  ) => Promise<ExportFile>;
  deleteAllFiles: () => Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet, which takes one file. */
  shareFile: (file: ExportFile) => Promise<void>;
}

export interface Printing {
  /** Renders `html` to an A4 portrait PDF among the export files. */
  createPdf: (name: string, html: string) => Promise<ExportFile>;
  /** Opens the print sheet. Closing the sheet without printing is not an error. */
  printFile: (file: ExportFile) => Promise<void>;
}
