import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { getMonth, type IsoMonth } from '../../domain/dates';
import { getMonthRange } from '../../domain/export/dateRange';
import { getFullSelection } from '../../domain/export/ExportContent';
import {
  createExportFormSchema,
  type ExportFormValues,
} from '../../domain/export/exportFormSchema';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectExportRecordCount } from '../../redux/selectors/exportContent';
import { selectAllVehicles } from '../../redux/selectors/vehicles';
import type { ExportResult } from '../../redux/thunks/exportRecords';
import { listMainFiles } from '../../services/export/writeExportFiles';
import { FormatSection } from './FormatSection';
import { PeriodSection } from './PeriodSection';
import { RecordTypesSection } from './RecordTypesSection';
import { ResultContents } from './ResultContents';
import { ResultFiles } from './ResultFiles';
import { useExport } from './useExport';
import { useFileActions } from './useFileActions';
import { VehiclesSection } from './VehiclesSection';

/** The form that chooses what to export, and then the files. */
export function RangeExport({ month }: { month?: IsoMonth }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const vehicles = useAppSelector(selectAllVehicles);
  const { runExport, statusBanner } = useExport();
  const fileActions = useFileActions();
  const [result, setResult] = useState<ExportResult | null>(null);

  const form = useForm<ExportFormValues, ExportFormValues>({
    initialValues: { ...getFullSelection(getMonthRange(month ?? getMonth(today))), format: 'pdf' },
    schema: useMemo(() => createExportFormSchema(vehicles.map(({ id }) => id)), [vehicles]),
    onSubmit: async ({ format, ...selection }) => {
      const newResult = await runExport(selection, [format]);
      setResult(newResult);
      const [file, ...otherFiles] = newResult ? listMainFiles(newResult) : [];
      if (file && otherFiles.length === 0) fileActions.shareFile(file);
    },
  });
  const { values, isValid } = form.formik;
  const recordCount = useAppSelector((state) => selectExportRecordCount(state, values));

  if (result) {
    return (
      <Screen
        title={t('exportRecords.title')}
        footer={
          <Button
            variant="neutral"
            label={t('exportRecords.result.change')}
            onPress={() => setResult(null)}
          />
        }
      >
        <ResultFiles result={result} actions={fileActions} />
        <ResultContents result={result} actions={fileActions} />
      </Screen>
    );
  }

  const emptyBanner: BannerProps = {
    tone: 'neutral',
    title: t('exportRecords.empty.title'),
    message: t('exportRecords.empty.message'),
  };
  return (
    <FormScreen
      form={form}
      title={t('exportRecords.title')}
      subtitle={t('exportRecords.subtitle')}
      submitLabel={
        form.submitError ? t('common.retry') : t(`exportRecords.submit.${values.format}`)
      }
      submitIcon={ExportCurve}
      footerBanner={statusBanner ?? (isValid && recordCount === 0 ? emptyBanner : undefined)}
      hasUnsavedChanges={false}
    >
      <PeriodSection />
      <FormatSection />
      <RecordTypesSection recordCount={recordCount} />
      {vehicles.length > 1 && <VehiclesSection vehicles={vehicles} />}
    </FormScreen>
  );
}
