import { useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ExportFile } from '../../services/device/documents';

export interface FileActions {
  shareFile: (file: ExportFile) => void;
  printFile: (file: ExportFile) => void;
  /** Whether the file's share sheet has been opened. The system does not report the outcome. */
  isShared: (file: ExportFile) => boolean;
}

export function useFileActions(): FileActions {
  const { sharing, printing } = useServices();
  const toast = useToast();
  const [sharedFiles, setSharedFiles] = useState<ExportFile[]>([]);
  const isSheetOpenRef = useRef(false);

  /** Ignores a double tap, because a second sheet is refused while one is open. */
  async function openSheet(open: () => Promise<void>): Promise<void> {
    if (isSheetOpenRef.current) return;
    isSheetOpenRef.current = true;
    await open().catch(toast.showError);
    isSheetOpenRef.current = false;
  }

  return {
    shareFile: (file) =>
      void openSheet(async () => {
        await sharing.shareFile(file);
        setSharedFiles((files) => [...files, file]);
      }),
    printFile: (file) => void openSheet(() => printing.printFile(file)),
    isShared: (file) => sharedFiles.includes(file),
  };
}
