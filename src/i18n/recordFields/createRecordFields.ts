import type { TFunction } from 'i18next';

import type { DatedRecordType, RecordDataMap } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { createAccidentFields, type AccidentFields } from './accidentFields';
import { createInspectionFields, type InspectionFields } from './inspectionFields';
import type { RecordField } from './RecordField';
import { createRollCallFields, type RollCallFields } from './rollCallFields';
import { createWorkReportFields, type WorkReportFields } from './workReportFields';

export interface RecordFields {
  inspection: InspectionFields;
  roll_call: RollCallFields;
  work_report: WorkReportFields;
  accident: AccidentFields;
}

type FieldsByType = {
  [Type in DatedRecordType]: Record<string, RecordField<RecordDataMap[Type]>>;
};

export function createRecordFields(t: TFunction, formatter: Formatter): RecordFields {
  return {
    inspection: createInspectionFields(t, formatter),
    roll_call: createRollCallFields(t, formatter),
    work_report: createWorkReportFields(t, formatter),
    accident: createAccidentFields(t, formatter),
  };
}

/** Every field of `type`, in display order. */
export function listRecordFields<Type extends DatedRecordType>(
  fields: FieldsByType,
  type: Type,
): RecordField<RecordDataMap[Type]>[] {
  return Object.values(fields[type]);
}
