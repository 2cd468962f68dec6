import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../../domain/dates';
import type { Expense, Segment, WorkReport } from '../../domain/records/recordTypes';
import { sumExpenses, sumSegmentDurations } from '../../domain/workReport/totals';
import type { Formatter } from '../createFormatter';
import { FieldFactory } from './FieldFactory';
import type { RecordField } from './RecordField';
import { formatSegment } from './workTimes';

type Field = RecordField<WorkReport>;

export type WorkReportFields = Record<
  | Exclude<keyof WorkReport, 'vehicleId' | 'templateId' | 'createdAt' | 'segments'>
  | `${Segment['kind']}${'Segments' | 'Minutes'}`
  | `${Expense['category']}Yen`,
  Field
>;

export function createWorkReportFields(t: TFunction, formatter: Formatter): WorkReportFields {
  const factory = new FieldFactory<WorkReport>(t, formatter);
  const inKilometers = { unit: 'km' };

  function createSegmentsField(kind: Segment['kind']): Field {
    return factory.createText(`${kind}Segments`, ({ segments, date }) => {
      const lines = segments
        .filter((segment) => segment.kind === kind)
        .map((segment) => formatSegment(formatter, segment, date));
      return lines.join('\n') || null;
    });
  }

  function createMinutesField(kind: Segment['kind']): Field {
    const unit = t('exportRecords.units.minutes');
    return factory.createNumber(`${kind}Minutes`, ({ segments }) => countMinutes(segments, kind), {
      unit,
    });
  }

  function createExpenseField(category: Expense['category']): Field {
    const field = factory.createMoney('expenses', ({ expenses }) =>
      sumExpenses(expenses.filter((expense) => expense.category === category)),
    );
    return { ...field, label: t(`common.expenseCategories.${category}`) };
  }

  return {
    date: factory.createDate('date', (data) => data.date),
    plate: factory.createText('plate', (data) => data.plate),
    driverName: factory.createText('driverName', (data) => data.driverName),
    startedAt: factory.createInstant('startedAt', (data) => data.startedAt),
    startLocation: factory.createText('startLocation', (data) => data.startLocation),
    endedAt: factory.createInstant('endedAt', (data) => data.endedAt),
    endLocation: factory.createText('endLocation', (data) => data.endLocation),
    routeText: factory.createText('routeText', (data) => data.routeText),
    startMeter: factory.createNumber('startMeter', (data) => data.startMeter, inKilometers),
    endMeter: factory.createNumber('endMeter', (data) => data.endMeter, inKilometers),
    distanceKm: factory.createNumber('distanceKm', (data) => data.distanceKm, inKilometers),
    driveSegments: createSegmentsField('drive'),
    driveMinutes: createMinutesField('drive'),
    restSegments: createSegmentsField('rest'),
    restMinutes: createMinutesField('rest'),
    deliveries: factory.createNumber('deliveries', (data) => data.deliveries),
    salesYen: factory.createMoney('salesYen', (data) => data.salesYen),
    fuelYen: createExpenseField('fuel'),
    tollYen: createExpenseField('toll'),
    parkingYen: createExpenseField('parking'),
    otherYen: createExpenseField('other'),
    expenses: factory.createMoney('expenses', (data) => sumExpenses(data.expenses)),
    note: factory.createText('note', (data) => data.note),
    retainUntil: factory.createDate('retainUntil', (data) => data.retainUntil),
  };
}

/** The whole minutes of the finished segments of `kind`, or null when there is none. */
function countMinutes(segments: Segment[], kind: Segment['kind']): number | null {
  const durationMs = sumSegmentDurations(segments, kind);
  return durationMs > 0 ? Math.floor(durationMs / MINUTE_MS) : null;
}
