import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportFile, ExportFiles, Printing, Sharing } from '../services/device/documents';
import { hasErrorCode } from './hasErrorCode';

// In points. The default is US Letter.
const A4_PAGE = { width: 595, height: 842 };
// 12 mm. Only iOS reads these; Android takes the margins from the document's `@page` rule.
const IOS_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

const IOS_TYPE_IDENTIFIERS: Record<ExportFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/zip': 'public.zip-archive',
  'application/pdf': 'com.adobe.pdf',
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function prepareExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export const exportFiles: ExportFiles = {
  async writeFile(name, mimeType, bytes) {
    const file = prepareExportFile(name);
    await file.write(bytes);
    return { name, mimeType, uri: file.uri };
  },
  async deleteAllFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};

export const sharing: Sharing = {
  shareFile: ({ name, uri, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType], dialogTitle: name }),
};

export const printing: Printing = {
  async createPdf(name, html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_PAGE,
      margins: IOS_MARGINS,
      // Otherwise Android scales the text by the phone's font size, which moves the page breaks.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, which the recipient would see.
    const file = prepareExportFile(name);
    await new File(uri).move(file, { overwrite: true });
    return { name, mimeType: 'application/pdf', uri: file.uri };
  },
  async printFile({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the print sheet.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },
};
