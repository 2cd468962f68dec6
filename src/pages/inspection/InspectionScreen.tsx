import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { listUnexpectedNotApplicable } from '../../domain/inspection/findings';
import { getInspectionId } from '../../domain/records/recordIds';
import type { InspectionItem } from '../../domain/records/recordTypes';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { RecordActions } from '../recordForm/RecordActions';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { useDailyRecordEditor } from '../recordForm/useDailyRecordEditor';
import { useRecordSubtitle } from '../recordForm/useRecordSubtitle';
import { WorkDateSection } from '../recordForm/WorkDateSection';
import { Checklist } from './Checklist';
import { inspectionFormSchema, toAnswers, toItems } from './inspectionForm';
import { PreviousDefects } from './PreviousDefects';
import { useVerdictBanner } from './useVerdictBanner';

export function InspectionScreen({ route: { params } }: ScreenProps<'Inspection'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const confirm = useConfirm();
  const { record, remove, saveAndClose } = useDailyRecordEditor(
    'inspection',
    getInspectionId(params.vehicleId, params.date),
  );

  async function confirmNotApplicable(items: InspectionItem[]): Promise<boolean> {
    const labels = listUnexpectedNotApplicable(items).map(({ label }) => label[language]);
    if (labels.length === 0) return true;
    return confirm({
      title: t('inspection.notApplicable.title'),
      message: t('inspection.notApplicable.message', { items: labels.join('\n') }),
      confirmLabel: t('inspection.notApplicable.confirm'),
    });
  }

  const form = useForm({
    initialValues: { ...params, answers: toAnswers(record?.data.items ?? []) },
    schema: inspectionFormSchema,
    onSubmit: async ({ vehicleId, date, answers }) => {
      const items = toItems(answers);
      if (!(await confirmNotApplicable(items))) return 'cancelled';
      return saveAndClose({ vehicleId, date, items }, getInspectionId(vehicleId, date));
    },
  });
  const { values, setFieldValue } = form.formik;
  const subtitle = useRecordSubtitle(values);
  const verdictBanner = useVerdictBanner(toItems(values.answers));

  function setAllOk(): void {
    void setFieldValue(
      'answers',
      values.answers.map((answer) => ({ ...answer, result: 'ok' })),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('inspection.title')}
      subtitle={subtitle}
      submitLabel={t('inspection.save')}
      footerBanner={verdictBanner}
    >
      <RecordStatusBanner record={record} />
      <PreviousDefects vehicleId={values.vehicleId} date={values.date} />
      <Button
        label={t('inspection.allOk')}
        icon={TickCircle}
        variant="secondary"
        onPress={setAllOk}
      />
      <Checklist />
      <WorkDateSection />
      <RecordActions record={record} onDelete={remove} allowExit={form.allowExit} />
    </FormScreen>
  );
}
