import type { TFunction } from 'i18next';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import type { ExportFormat, ExportSelection } from '../../domain/export/ExportContent';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { exportRecords, type ExportResult } from '../../redux/thunks/exportRecords';
import type { ExportProgress } from '../../services/export/writeExportFiles';

interface Exporter {
  /** Resolves to null if no record matches. Rejects if a step fails or the screen has closed. */
  runExport: (
    selection: ExportSelection,
    formats: readonly ExportFormat[],
  ) => Promise<ExportResult | null>;
  isRunning: boolean;
  /** The progress of a running export, or else a warning that the phone is offline. */
  statusBanner: BannerProps | undefined;
}

function getStatusBanner(
  t: TFunction,
  progress: ExportProgress | null,
  isOnline: boolean,
): BannerProps | undefined {
  if (progress?.step === 'photos')
    return { tone: 'info', icon: Refresh2, title: t('exportRecords.progress.photos', progress) };
  if (progress)
    return { tone: 'info', icon: Refresh2, title: t(`exportRecords.progress.${progress.step}`) };
  if (isOnline) return undefined;
  return {
    tone: 'warning',
    title: t('exportRecords.offline.title'),
    message: t('exportRecords.offline.message'),
  };
}

export function useExport(): Exporter {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => selectSyncStatus(state).isOnline);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Otherwise the share sheet could open over another screen. */
  function throwIfClosed(): void {
    if (!isMountedRef.current) throw new Error('The export screen closed during the export');
  }

  async function beginStep(nextProgress: ExportProgress): Promise<void> {
    setProgress(nextProgress);
    // Building a file blocks the JS thread, so React must render the progress first.
    await new Promise((resolve) => setTimeout(resolve));
    throwIfClosed();
  }

  return {
    isRunning: progress !== null,
    statusBanner: getStatusBanner(t, progress, isOnline),
    async runExport(selection, formats) {
      try {
        const result = await dispatch(
          exportRecords(selection, formats, { locale: { t, formatter }, beginStep }),
        );
        throwIfClosed();
        return result;
      } finally {
        setProgress(null);
      }
    },
  };
}
