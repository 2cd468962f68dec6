import { ApiError } from '../../api/ApiError';
import { getJapanDate } from '../../domain/dates';
import type { DateRange } from '../../domain/export/dateRange';
import type {
  ExportContent,
  ExportFormat,
  ExportSelection,
} from '../../domain/export/ExportContent';
import {
  writeExportFiles,
  type ExportEnvironment,
  type WrittenFiles,
} from '../../services/export/writeExportFiles';
import {
  selectExportContent,
  selectExportRecordCount,
  selectHistoryRanges,
} from '../selectors/exportContent';
import type { AppThunk } from '../store';
import { loadPhotoBase64 } from './photos';
import { syncNow } from './sync';

export interface ExportResult extends WrittenFiles {
  content: ExportContent;
  recordCount: number;
}

/** Another phone may have synced an accident but not yet its photos. */
function ignoreMissingPhoto(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_found') return null;
  throw error;
}

/** Syncs, then writes the files. Resolves to null if no record matches `selection`. */
export function exportRecords(
  selection: ExportSelection,
  formats: readonly ExportFormat[],
  { locale, beginStep }: Pick<ExportEnvironment, 'locale' | 'beginStep'>,
): AppThunk<Promise<ExportResult | null>> {
  return async (dispatch, getState, { services }) => {
    await beginStep({ step: 'syncing' });
    await dispatch(syncNow());

    const recordCount = selectExportRecordCount(getState(), selection);
    if (recordCount === 0) return null;

    const content = selectExportContent(getState(), selection, getJapanDate(services.clock.now()));
    const loadPhoto = (url: string): Promise<string | null> =>
      dispatch(loadPhotoBase64(url)).catch(ignoreMissingPhoto);
    const files = await writeExportFiles(content, formats, {
      services,
      locale,
      loadPhoto,
      beginStep,
    });
    return { ...files, content, recordCount };
  };
}

/** Syncs first, because a new phone may not have the oldest records yet. */
export function loadHistoryRanges(): AppThunk<Promise<DateRange[]>> {
  return async (dispatch, getState) => {
    await dispatch(syncNow());
    return selectHistoryRanges(getState());
  };
}
