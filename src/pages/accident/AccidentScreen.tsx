import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { createAccidentFormSchema, toFormValues } from '../../domain/accidents/accidentForm';
import { getInstantDate, toInstant } from '../../domain/dates';
import { MAX_PHOTO_COUNT } from '../../domain/records/schemas/accidentSchema';
import { useToday } from '../../hooks/useNow';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecordId } from '../../hooks/useRecordId';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectAccidentDraft } from '../../redux/selectors/accidents';
import { selectSyncedMutationId } from '../../redux/selectors/records';
import { selectCurrentVehicle } from '../../redux/selectors/vehicles';
import { saveRecord } from '../../redux/thunks/records';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { PhotoField } from '../photos/PhotoField';
import { RecordActions } from '../recordForm/RecordActions';
import { RecordStatusBanner } from '../recordForm/RecordStatusBanner';
import { useRecordSubtitle } from '../recordForm/useRecordSubtitle';
import { VehicleSelectField } from '../recordForm/VehicleSelectField';
import { EventCard } from './EventCard';
import { FollowUpSection } from './FollowUpSection';
import { HarmSection } from './HarmSection';
import { ReportSection } from './ReportSection';
import { useAccidentDraft } from './useAccidentDraft';

export function AccidentScreen({
  navigation,
  route: { params },
}: ScreenProps<'Accident'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const toast = useToast();
  const store = useAppStore();
  const today = useToday();
  const currentVehicle = useAppSelector(selectCurrentVehicle);
  const isBackdated = params.date !== undefined && params.date !== today;
  const accidentId = useRecordId(params.accidentId);
  const [draft] = useState(() => selectAccidentDraft(store.getState(), accidentId));
  const [baseMutationId] = useState(() =>
    draft ? draft.baseMutationId : selectSyncedMutationId(store.getState(), 'accident', accidentId),
  );
  const { record, remove } = useRecordEditor('accident', accidentId);
  const newAccident = {
    vehicleId: params.vehicleId ?? currentVehicle?.id,
    occurredAt: isBackdated ? undefined : toInstant(clock.now()),
  };

  const form = useForm({
    initialValues: draft?.values ?? toFormValues(record?.data ?? newAccident),
    schema: useMemo(() => createAccidentFormSchema(clock.now), [clock]),
    onSubmit: async (data) => {
      await store.dispatch(saveRecord({ type: 'accident', id: accidentId, baseMutationId, data }));
      await deleteDraft();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { values, dirty } = form.formik;
  const hasUnsavedChanges = dirty || draft !== undefined;
  const { isPickerOpen, setPickerOpen, deleteDraft } = useAccidentDraft(
    { accidentId, baseMutationId },
    values,
    hasUnsavedChanges,
  );
  const subtitle = useRecordSubtitle({
    date: values.occurredAt ? getInstantDate(values.occurredAt) : (params.date ?? today),
    vehicleId: values.vehicleId ?? '',
  });
  const isAtScene = !params.accidentId && !isBackdated;

  return (
    <FormScreen
      form={form}
      title={t('accident.title')}
      subtitle={subtitle}
      submitLabel={t('accident.save')}
      isBusy={isPickerOpen}
      hasUnsavedChanges={hasUnsavedChanges || isPickerOpen}
      onDiscard={() => void deleteDraft()}
    >
      <RecordStatusBanner record={record} />
      {draft && (
        <Banner
          tone="accent"
          title={t('accident.draft.restoredTitle')}
          message={t('accident.draft.restoredMessage')}
        />
      )}
      {isAtScene && (
        <Banner
          tone="danger"
          icon={Call}
          title={t('accident.safetyFirst.title')}
          message={t('accident.safetyFirst.message')}
        />
      )}
      <Card>
        <PhotoField
          name="photoUrls"
          label={t('accident.photos')}
          hint={t('accident.photosHint')}
          isOptional
          maxCount={MAX_PHOTO_COUNT}
          onPickerToggle={setPickerOpen}
        />
      </Card>
      <EventCard defaultDate={params.date} />
      <ReportSection />
      <HarmSection isSerious={values.severity === 'serious'} />
      <FollowUpSection />
      <Card>
        <VehicleSelectField />
      </Card>
      <RecordActions
        record={record}
        onDelete={() => remove().then(deleteDraft)}
        allowExit={form.allowExit}
      />
    </FormScreen>
  );
}
