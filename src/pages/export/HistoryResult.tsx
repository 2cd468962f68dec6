import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ExportResult } from '../../redux/thunks/exportRecords';
import { listMainFiles } from '../../services/export/writeExportFiles';
import { ResultFiles } from './ResultFiles';
import { useFileActions } from './useFileActions';

interface HistoryResultProps {
  result: ExportResult;
  subtitle?: string;
  onContinue: () => void;
}

/** The files of one range of the history. Continuing requires that each has been shared. */
export function HistoryResult({ result, subtitle, onContinue }: HistoryResultProps): ReactElement {
  const { t } = useTranslation();
  const actions = useFileActions();
  const isComplete = listMainFiles(result).every(actions.isShared);
  const footer = (
    <>
      {!isComplete && (
        <AppText variant="caption" tone="neutral" align="center">
          {t('exportRecords.history.shareAll')}
        </AppText>
      )}
      <Button label={t('exportRecords.history.next')} disabled={!isComplete} onPress={onContinue} />
    </>
  );
  return (
    <Screen title={t('exportRecords.history.title')} subtitle={subtitle} footer={footer}>
      <ResultFiles result={result} actions={actions} />
    </Screen>
  );
}
