import { addDays, countDaysBetween } from '../../src/domain/dates';
import { getMonthRange, type DateRange } from '../../src/domain/export/dateRange';
import { getFullSelection, type ExportContent } from '../../src/domain/export/ExportContent';
import { fillDerivedFields } from '../../src/domain/records/derivedFields';
import type { DatedRecordType, RecordDataMap } from '../../src/domain/records/recordTypes';
import { createFormatter } from '../../src/i18n/createFormatter';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import type { ExportLocale } from '../../src/services/export/ExportLocale';
import { buildDemoWorkDay, isWorkDay } from './demoWorkDays';
import { buildVehicle, TEST_DATE, TEST_VEHICLE_ID, type SampleRecord } from './recordBuilders';

export function createExportLocale(language: Language): ExportLocale {
  return { t: createI18n(language).t, formatter: createFormatter(language) };
}

/** The records of every working day in `range`. */
export function buildWorkDays({ from, to }: DateRange): SampleRecord[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index))
    .filter(isWorkDay)
    .flatMap(buildDemoWorkDay);
}

/** The input of the file builders. By default, an export of every type for March 2027. */
export function buildExportContent(
  records: SampleRecord[],
  overrides: Partial<ExportContent> = {},
): ExportContent {
  function listData<Type extends DatedRecordType>(type: Type): RecordDataMap[Type][] {
    return records
      .filter((record) => record.type === type)
      .map((record) => fillDerivedFields(type, record.data as RecordDataMap[Type]));
  }

  return {
    ...getFullSelection(getMonthRange('2027-03')),
    records: {
      inspection: listData('inspection'),
      roll_call: listData('roll_call'),
      work_report: listData('work_report'),
      accident: listData('accident'),
    },
    vehiclesById: new Map([[TEST_VEHICLE_ID, buildVehicle().data]]),
    profile: { displayName: 'Test Driver', businessName: 'Test Cargo' },
    exportedOn: TEST_DATE,
    ...overrides,
  };
}
