import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatter } from '../../i18n/useFormatter';
import type { ExportResult } from '../../redux/thunks/exportRecords';
import type { ExportFile } from '../../services/device/documents';
import { formatRange } from '../../services/export/ExportLocale';
import { listMainFiles } from '../../services/export/writeExportFiles';
import { FileCard } from './FileCard';
import { formatRecordCount } from './formatRecordCount';
import type { FileActions } from './useFileActions';

export interface ResultProps {
  result: ExportResult;
  actions: FileActions;
}

function getFileTitle(t: TFunction, file: ExportFile, pdfFiles: ExportFile[]): string {
  if (file.mimeType === 'application/zip') return t('exportRecords.result.allFiles');
  if (file.mimeType === 'text/csv') return t('exportRecords.result.csv');
  if (pdfFiles.length === 1) return t('exportRecords.result.pdf');
  return t('exportRecords.result.pdfPart', {
    number: pdfFiles.indexOf(file) + 1,
    total: pdfFiles.length,
  });
}

/** What a finished export holds, and a card for each of its main files. */
export function ResultFiles({ result, actions }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { content, recordCount, pdfFiles, missingPhotoCount } = result;
  const files = listMainFiles(result);
  const details = formatter.joinParts(
    formatRecordCount(t, recordCount),
    content.omitsMoney && t('exportRecords.result.withoutMoney'),
  );
  return (
    <>
      <Banner
        tone="success"
        title={t('exportRecords.result.title')}
        message={`${formatRange({ t, formatter }, content)}\n${details}`}
      />
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={t('exportRecords.result.missingPhotos', { count: missingPhotoCount })}
          message={t('exportRecords.result.missingPhotosHint')}
        />
      )}
      {pdfFiles.length > 1 && (
        <Banner
          tone="info"
          title={t('exportRecords.result.split', { total: pdfFiles.length })}
          message={t('exportRecords.result.splitHint')}
        />
      )}
      {files.map((file) => (
        <FileCard
          key={file.name}
          title={getFileTitle(t, file, pdfFiles)}
          file={file}
          actions={actions}
          showsStatus={files.length > 1}
        />
      ))}
    </>
  );
}
