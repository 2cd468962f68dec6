import { useNavigation } from '@react-navigation/native';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { DateRange } from '../../domain/export/dateRange';
import { EXPORT_FORMATS, getFullSelection } from '../../domain/export/ExportContent';
import { translateError } from '../../i18n/translateError';
import type { ExportResult } from '../../redux/thunks/exportRecords';
import { HistoryRangeRow } from './HistoryRangeRow';
import { HistoryResult } from './HistoryResult';
import { useExport } from './useExport';

/** Leads through `ranges` in order. Each is exported as PDF, for its photos, and as CSV. */
export function HistorySteps({ ranges }: { ranges: DateRange[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runExport, isRunning, statusBanner } = useExport();
  const [sharedCount, setSharedCount] = useState(0);
  const [result, setResult] = useState<ExportResult | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const nextRange = ranges[sharedCount];
  const step = { number: sharedCount + 1, total: ranges.length };

  function finishStep(): void {
    setResult(null);
    setSharedCount(sharedCount + 1);
  }

  async function exportRange(range: DateRange): Promise<void> {
    setErrorMessage(null);
    try {
      const newResult = await runExport(getFullSelection(range), EXPORT_FORMATS);
      // Another phone may have deleted the range's last record since the ranges were computed.
      if (newResult) setResult(newResult);
      else finishStep();
    } catch (error) {
      setErrorMessage(translateError(t, error));
    }
  }

  if (result) {
    const subtitle = ranges.length > 1 ? t('exportRecords.history.step', step) : undefined;
    return <HistoryResult result={result} subtitle={subtitle} onContinue={finishStep} />;
  }

  const createLabel = t(
    `exportRecords.history.${ranges.length > 1 ? 'createStep' : 'create'}`,
    step,
  );
  const footer = nextRange ? (
    <>
      {errorMessage ? (
        <Banner tone="danger" title={errorMessage} />
      ) : (
        statusBanner && <Banner {...statusBanner} />
      )}
      <Button
        label={errorMessage ? t('common.retry') : createLabel}
        icon={ExportCurve}
        isLoading={isRunning}
        onPress={() => void exportRange(nextRange)}
      />
    </>
  ) : (
    <Button label={t('exportRecords.history.finish')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen
      title={t('exportRecords.history.title')}
      subtitle={t('exportRecords.history.subtitle')}
      footer={footer}
    >
      {nextRange ? (
        <Card>
          <AppText>{t('exportRecords.history.introduction')}</AppText>
        </Card>
      ) : (
        <Banner
          tone="success"
          title={t('exportRecords.history.doneTitle')}
          message={t('exportRecords.history.doneMessage')}
        />
      )}
      <Section title={t('exportRecords.history.periods', { count: ranges.length })}>
        <ListGroup>
          {ranges.map((range, index) => (
            <HistoryRangeRow key={range.from} range={range} isShared={index < sharedCount} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
