import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { getInstantDate } from '../../domain/dates';
import { removeSegment, sortSegments } from '../../domain/driving/segments';
import type { OpenSegment } from '../../domain/driving/timerState';
import type { Segment } from '../../domain/records/recordTypes';
import { SEGMENT_KINDS } from '../../domain/records/schemas/workReportSchema';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNearbySegments } from '../../redux/selectors/driving';
import { selectRecord } from '../../redux/selectors/records';
import { replaceSegment, type ReportLocator } from '../../redux/thunks/segments';
import { DeleteSegmentButton } from './DeleteSegmentButton';
import { createSegmentFormSchema, toSegment, type SegmentFormValues } from './segmentForm';

interface SegmentSheetProps {
  locator: ReportLocator;
  /** Undefined to add a segment. */
  segment: Segment | undefined;
  /** Set when `segment` was left running and needs an end. */
  abandoned?: OpenSegment;
  onClose: () => void;
}

/** A new segment follows the last one, with the opposite kind. */
function suggestNextSegment(segments: readonly Segment[]): SegmentFormValues {
  const last = sortSegments(segments).at(-1);
  return {
    kind: last?.kind === 'drive' ? 'rest' : 'drive',
    start: last?.end ?? null,
    end: null,
    location: '',
  };
}

/** Adds, edits or deletes one segment. It writes to the report at once, as the timer does. */
export function SegmentSheet({
  locator,
  segment,
  abandoned,
  onClose,
}: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  const report = useAppSelector((state) => selectRecord(state, 'work_report', locator.reportId));
  const otherReportSegments = useAppSelector(
    (state) => selectNearbySegments(state, locator.reportId, locator.date),
    shallowEqual,
  );
  const siblings = removeSegment(report?.data.segments ?? [], segment);
  const isRunning = segment !== undefined && segment.end == null && !abandoned;
  const constraints = {
    workDate: locator.date,
    siblings,
    otherReportSegments,
    isEndRequired: !isRunning,
    clock,
  };

  async function replaceAndClose(replacement: Segment | undefined): Promise<void> {
    await dispatch(replaceSegment(locator, segment, replacement));
    haptics.playResult('success');
    onClose();
  }

  const form = useForm<SegmentFormValues, Segment>({
    initialValues: segment
      ? {
          ...segment,
          end: segment.end ?? abandoned?.postRollCallAt ?? null,
          location: segment.location ?? '',
        }
      : suggestNextSegment(siblings),
    schema: createSegmentFormSchema(constraints),
    onSubmit: (input) => replaceAndClose(toSegment(input, constraints)),
  });
  const { kind, start } = form.formik.values;
  const editTitle = t(abandoned ? 'timer.abandoned.sheetTitle' : 'timer.sheet.edit');

  return (
    <FormSheet
      title={segment ? editTitle : t('timer.sheet.add')}
      form={form}
      onClose={onClose}
      secondaryAction={
        segment && <DeleteSegmentButton onDelete={() => replaceAndClose(undefined)} />
      }
    >
      <SegmentedField
        name="kind"
        label={t('timer.sheet.kind')}
        isLabelHidden
        options={SEGMENT_KINDS.map((value) => ({ value, label: t(`timer.kinds.${value}`) }))}
      />
      {/* Above the times, where the keyboard cannot cover it on a small phone. */}
      {kind === 'rest' && <TextField name="location" label={t('timer.sheet.location')} />}
      <DateTimeField name="start" label={t('timer.sheet.start')} defaultDate={locator.date} />
      <DateTimeField
        name="end"
        label={t('timer.sheet.end')}
        defaultDate={start ? getInstantDate(start) : locator.date}
        hint={isRunning ? t('timer.sheet.runningHint') : undefined}
      />
    </FormSheet>
  );
}
