import type { TFunction } from 'i18next';

import { formatDecimal } from '../../domain/numberInput';
import type { RollCall } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { FieldFactory } from './FieldFactory';
import type { RecordField } from './RecordField';

export type RollCallFields = Record<
  Exclude<keyof RollCall, 'vehicleId' | 'createdAt'>,
  RecordField<RollCall>
>;

export function createRollCallFields(t: TFunction, formatter: Formatter): RollCallFields {
  const factory = new FieldFactory<RollCall>(t, formatter);
  const phaseLabels = t('rollCall.phases', { returnObjects: true });
  const methodLabels = t('rollCall.methods', { returnObjects: true });
  const healthLabels = t('rollCall.healthLevels', { returnObjects: true });
  return {
    date: factory.createDate('date', (data) => data.date),
    plate: factory.createText('plate', (data) => data.plate),
    driverName: factory.createText('driverName', (data) => data.driverName),
    phase: factory.createChoice('phase', (data) => data.phase, phaseLabels),
    at: factory.createInstant('at', (data) => data.at),
    method: factory.createChoice('method', (data) => data.method, methodLabels),
    conductorName: factory.createText('conductorName', (data) => data.conductorName),
    detectorUsed: factory.createBoolean('detectorUsed', (data) => data.detectorUsed),
    alcoholMgL: factory.createNumber('alcoholMgL', (data) => data.alcoholMgL, {
      unit: 'mg/L',
      formatNumber: formatDecimal,
    }),
    health: factory.createChoice('health', (data) => data.health, healthLabels),
    fatigue: factory.createNumber('fatigue', (data) => data.fatigue),
    sleepHours: factory.createNumber('sleepHours', (data) => data.sleepHours, {
      unit: t('rollCall.hours'),
      formatNumber: String,
    }),
    inspectionConfirmed: factory.createBoolean(
      'inspectionConfirmed',
      (data) => data.inspectionConfirmed,
    ),
    instructions: factory.createText('instructions', (data) => data.instructions),
    operationReport: factory.createText('operationReport', (data) => data.operationReport),
    note: factory.createText('note', (data) => data.note),
    flagged: factory.createBoolean('flagged', (data) => data.flagged),
    retainUntil: factory.createDate('retainUntil', (data) => data.retainUntil),
  };
}
