import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useNow } from '../../hooks/useNow';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectPrefilledReport } from '../../redux/selectors/workReports';
import type { ReportLocator } from '../../redux/thunks/segments';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { RecordActions } from '../recordForm/RecordActions';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { useRecordSubtitle } from '../recordForm/useRecordSubtitle';
import { WorkDateSection } from '../recordForm/WorkDateSection';
import { AbandonedSegmentSheet } from '../timer/AbandonedSegmentBanner';
import { useTimerState } from '../timer/useTimerState';
import { DetailsSection } from './DetailsSection';
import { DrivingSection } from './DrivingSection';
import { EarningsSection } from './EarningsSection';
import { ExpensesSection } from './ExpensesSection';
import { getFooterBanner } from './getFooterBanner';
import { MeterCard } from './MeterCard';
import { isDeepEqual, toFormValues, type ReportFormValues } from './reportForm';
import { createReportFormSchema, type ReportInput } from './reportFormSchema';
import { RouteSection } from './RouteSection';
import { selectReportDraft, useReportDraft } from './useReportDraft';
import { useSaveReport } from './useSaveReport';

export function WorkReportForm({ locator }: { locator: ReportLocator }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const toast = useToast();
  const navigation = useRootNavigation();
  const store = useAppStore();
  const { record, save, remove } = useRecordEditor('work_report', locator.reportId);
  const saveReport = useSaveReport(locator.reportId, save);
  const { running, abandoned } = useTimerState(useNow());
  const ownAbandoned = abandoned?.report.id === locator.reportId ? abandoned : undefined;
  const [isAskingForEnd, setIsAskingForEnd] = useState(false);
  const [restoredDraft] = useState(() => selectReportDraft(store.getState(), locator, record));
  const [initialBaseline] = useState(
    () =>
      restoredDraft?.baseline ??
      toFormValues(selectPrefilledReport(store.getState(), locator, record)),
  );

  const form = useForm<ReportFormValues, ReportInput>({
    initialValues: restoredDraft?.values ?? initialBaseline,
    schema: createReportFormSchema(record?.data.segments ?? [], clock),
    onSubmit: async (input) => {
      if (ownAbandoned && input.endMeter != null) {
        setIsAskingForEnd(true);
        return 'cancelled';
      }
      if (!(await saveReport(input))) return 'cancelled';
      await deleteDraft();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { values } = form.formik;
  // The prefilled values follow the chosen vehicle and date, but choosing them is itself an edit.
  const { vehicleId, date } = record?.data ?? locator;
  const baseline = useAppSelector(
    (state) => ({ ...toFormValues(selectPrefilledReport(state, values, record)), vehicleId, date }),
    isDeepEqual,
  );
  const deleteDraft = useReportDraft({
    locator,
    isSaved: record !== undefined,
    formik: form.formik,
    initialBaseline,
    baseline,
  });

  async function deleteReport(): Promise<void> {
    await remove();
    await deleteDraft();
  }

  return (
    <FormScreen
      form={form}
      title={t('common.recordTypes.work_report')}
      subtitle={useRecordSubtitle(values)}
      submitLabel={t('workReport.save')}
      footerBanner={getFooterBanner(t, values, running?.report.id === locator.reportId)}
      hasUnsavedChanges={!isDeepEqual(values, baseline)}
      onDiscard={() => void deleteDraft().catch(toast.showError)}
    >
      <RecordStatusBanner record={record} />
      {restoredDraft && <Banner tone="info" icon={Edit2} title={t('workReport.draftRestored')} />}
      <MeterCard record={record} />
      <EarningsSection />
      <RouteSection />
      <ExpensesSection />
      <DrivingSection
        reportId={locator.reportId}
        vehicleId={values.vehicleId}
        date={values.date}
        record={record}
      />
      <DetailsSection />
      <WorkDateSection />
      <RecordActions record={record} onDelete={deleteReport} allowExit={form.allowExit} />
      {isAskingForEnd && ownAbandoned && (
        <AbandonedSegmentSheet abandoned={ownAbandoned} onClose={() => setIsAskingForEnd(false)} />
      )}
    </FormScreen>
  );
}
