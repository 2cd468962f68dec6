import type { TFunction } from 'i18next';

import type { Accident } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { FieldFactory } from './FieldFactory';
import type { RecordField } from './RecordField';

export type AccidentFields = Record<
  Exclude<keyof Accident, 'vehicleId' | 'createdAt' | 'photoUrls'> | 'photoCount',
  RecordField<Accident>
>;

export function createAccidentFields(t: TFunction, formatter: Formatter): AccidentFields {
  const factory = new FieldFactory<Accident>(t, formatter);
  const severityLabels = t('accident.severities', { returnObjects: true });
  return {
    occurredAt: factory.createInstant('occurredAt', (data) => data.occurredAt),
    plate: factory.createText('plate', (data) => data.plate),
    driverName: factory.createText('driverName', (data) => data.driverName),
    location: factory.createText('location', (data) => data.location),
    severity: factory.createChoice('severity', (data) => data.severity, severityLabels),
    otherPartyNames: factory.createText('otherPartyNames', (data) => data.otherPartyNames),
    description: factory.createText('description', (data) => data.description),
    injuredCount: factory.createNumber('injuredCount', (data) => data.injuredCount),
    damage: factory.createText('damage', (data) => data.damage),
    cause: factory.createText('cause', (data) => data.cause),
    preventionMeasures: factory.createText('preventionMeasures', (data) => data.preventionMeasures),
    reportedOn: factory.createDate('reportedOn', (data) => data.reportedOn),
    photoCount: factory.createNumber('photoCount', (data) => data.photoUrls.length),
    retainUntil: factory.createDate('retainUntil', (data) => data.retainUntil),
  };
}
