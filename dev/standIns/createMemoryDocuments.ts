import type {
  ExportFile,
  ExportFiles,
  Printing,
  Sharing,
} from '../../src/services/device/documents';

export interface MemoryFile extends ExportFile {
  /** For a PDF, the HTML that it was created from. */
  bytes: Uint8Array;
}

export interface MemoryDocuments {
  exportFiles: ExportFiles & { readonly filesByUri: ReadonlyMap<string, MemoryFile> };
  sharing: Sharing & { readonly sharedFiles: readonly MemoryFile[] };
  printing: Printing & {
    readonly createdPdfs: readonly { name: string; html: string }[];
    readonly printedFiles: readonly MemoryFile[];
  };
}

interface DocumentListeners {
  onShare?: (file: MemoryFile) => void;
  onPrint?: (file: MemoryFile) => void;
}

export function createMemoryDocuments(listeners: DocumentListeners = {}): MemoryDocuments {
  const filesByUri = new Map<string, MemoryFile>();
  const sharedFiles: MemoryFile[] = [];
  const printedFiles: MemoryFile[] = [];
  const createdPdfs: { name: string; html: string }[] = [];

  const writeFile: ExportFiles['writeFile'] = async (name, mimeType, bytes) => {
    const file = { name, mimeType, uri: `memory:///exports/${name}` };
    filesByUri.set(file.uri, { ...file, bytes });
    return file;
  };

  function readFile({ uri }: ExportFile): MemoryFile {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new Error(`No export file exists at "${uri}"`);
    }
    return file;
  }

  return {
    exportFiles: { filesByUri, writeFile, deleteAllFiles: async () => filesByUri.clear() },
    sharing: {
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(readFile(file));
        listeners.onShare?.(readFile(file));
      },
    },
    printing: {
      createdPdfs,
      printedFiles,
      createPdf(name, html) {
        createdPdfs.push({ name, html });
        return writeFile(name, 'application/pdf', new TextEncoder().encode(html));
      },
      async printFile(file) {
        printedFiles.push(readFile(file));
        listeners.onPrint?.(readFile(file));
      },
    },
  };
}
