import type { ExportContent, ExportFormat } from '../../domain/export/ExportContent';
import { listPhotoUrls, splitIntoPdfParts } from '../../domain/export/pdfParts';
import type { DatedRecordType } from '../../domain/records/recordTypes';
import type { ExportFile } from '../device/documents';
import type { Services } from '../Services';
import { throwStorageError } from '../storage/StorageError';
import { buildCsvFiles, zipCsvFiles } from './buildCsvFiles';
import type { ExportLocale } from './ExportLocale';
import { getFileName } from './getFileName';
import { buildPdfHtml } from './pdf/buildPdfHtml';

export type ExportProgress =
  { step: 'syncing' | 'writing' } | { step: 'photos'; number: number; total: number };

export interface ExportEnvironment {
  services: Pick<Services, 'exportFiles' | 'printing'>;
  locale: ExportLocale;
  /** Resolves to null for a photo that the server does not have. */
  loadPhoto: (url: string) => Promise<string | null>;
  /** Called before each step. A rejection stops the export. */
  beginStep: (progress: ExportProgress) => Promise<void>;
}

export interface WrittenFiles {
  /** More than one only when the photos do not fit in one PDF. */
  pdfFiles: ExportFile[];
  csvFiles: { type: DatedRecordType; file: ExportFile }[];
  /** The CSV files, when there are several, because the share sheet takes one file. */
  zipFile: ExportFile | null;
  missingPhotoCount: number;
}

async function writePdfFiles(
  content: ExportContent,
  { services, locale, loadPhoto, beginStep }: ExportEnvironment,
): Promise<Pick<WrittenFiles, 'pdfFiles' | 'missingPhotoCount'>> {
  const parts = splitIntoPdfParts(content);
  const name = getFileName(locale.t, content.types, content);
  const total = listPhotoUrls(content).length;
  const pdfFiles: ExportFile[] = [];
  let number = 0;
  let missingPhotoCount = 0;

  // One part at a time, so that only its photos are in memory.
  for (const [index, part] of parts.entries()) {
    const photos = new Map<string, string>();
    for (const url of listPhotoUrls(part)) {
      number += 1;
      await beginStep({ step: 'photos', number, total });
      const base64 = await loadPhoto(url);
      if (base64 === null) missingPhotoCount += 1;
      else photos.set(url, base64);
    }
    await beginStep({ step: 'writing' });
    const suffix = parts.length > 1 ? `_${index + 1}` : '';
    pdfFiles.push(
      await services.printing.createPdf(`${name}${suffix}.pdf`, buildPdfHtml(part, photos, locale)),
    );
  }
  return { pdfFiles, missingPhotoCount };
}

async function writeCsvFiles(
  content: ExportContent,
  { services: { exportFiles }, locale, beginStep }: ExportEnvironment,
): Promise<Pick<WrittenFiles, 'csvFiles' | 'zipFile'>> {
  await beginStep({ step: 'writing' });
  const files = buildCsvFiles(content, locale);
  const csvFiles = await Promise.all(
    files.map(async ({ type, name, bytes }) => ({
      type,
      file: await exportFiles.writeFile(name, 'text/csv', bytes).catch(throwStorageError),
    })),
  );
  if (files.length === 1) return { csvFiles, zipFile: null };

  const zipName = `${getFileName(locale.t, content.types, content)}.zip`;
  const zipFile = await exportFiles
    .writeFile(zipName, 'application/zip', zipCsvFiles(files))
    .catch(throwStorageError);
  return { csvFiles, zipFile };
}

// Earlier files stay until sign-out: on Android, the app that received one may still be reading it.
export async function writeExportFiles(
  content: ExportContent,
  formats: readonly ExportFormat[],
  environment: ExportEnvironment,
): Promise<WrittenFiles> {
  return {
    pdfFiles: [],
    csvFiles: [],
    zipFile: null,
    missingPhotoCount: 0,
    ...(formats.includes('pdf') && (await writePdfFiles(content, environment))),
    ...(formats.includes('csv') && (await writeCsvFiles(content, environment))),
  };
}

/** The files that together hold the whole export, each record once per format. */
export function listMainFiles({ pdfFiles, csvFiles, zipFile }: WrittenFiles): ExportFile[] {
  return [...pdfFiles, ...(zipFile ? [zipFile] : csvFiles.map(({ file }) => file))];
}
