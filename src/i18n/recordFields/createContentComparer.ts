import type { TFunction } from 'i18next';

import type {
  Accident,
  RecordContent,
  RecordDataMap,
  RecordType,
} from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';
import { createRecordFields, listRecordFields } from './createRecordFields';
import { createUndatedFields, type DisplayField } from './createUndatedFields';

/** One field in two versions of a record. A text is empty where the version has no value. */
export interface FieldComparison {
  label: string;
  first: string;
  second: string;
}

export interface ContentComparison {
  differences: FieldComparison[];
  /** The fields that have the same, non-empty value. */
  matches: FieldComparison[];
}

/** Both arguments have the same type. Null, a deletion, has no values. */
export type ContentComparer = (
  first: RecordContent | null,
  second: RecordContent | null,
) => ContentComparison;

type FieldsByType = { [Type in RecordType]: DisplayField<RecordDataMap[Type]>[] };

function compareFields<Type extends RecordType>(
  fields: FieldsByType,
  type: Type,
  first: RecordDataMap[Type] | undefined,
  second: RecordDataMap[Type] | undefined,
): FieldComparison[] {
  return fields[type].map(({ label, formatValue }) => ({
    label,
    first: first ? formatValue(first) : '',
    second: second ? formatValue(second) : '',
  }));
}

/** The photo count hides a replaced photo, so this numbers the photos of both versions. */
function comparePhotos(t: TFunction, first: Accident, second: Accident): FieldComparison[] {
  const allUrls = Array.from(new Set([...first.photoUrls, ...second.photoUrls]));
  const largerCount = Math.max(first.photoUrls.length, second.photoUrls.length);
  if (allUrls.length === largerCount) return [];
  const listPhotos = ({ photoUrls }: Accident): string =>
    photoUrls.map((url) => t('history.photo', { number: allUrls.indexOf(url) + 1 })).join('\n');
  return [{ label: t('history.photos'), first: listPhotos(first), second: listPhotos(second) }];
}

export function createContentComparer(
  t: TFunction,
  formatter: Formatter,
  getVehicleName: (vehicleId: string) => string,
): ContentComparer {
  const datedFields = createRecordFields(t, formatter);
  const fields: FieldsByType = {
    inspection: listRecordFields(datedFields, 'inspection'),
    roll_call: listRecordFields(datedFields, 'roll_call'),
    work_report: listRecordFields(datedFields, 'work_report'),
    accident: listRecordFields(datedFields, 'accident'),
    ...createUndatedFields(t, formatter, getVehicleName),
  };

  return (firstContent, secondContent) => {
    const type = (firstContent ?? secondContent)?.type;
    const comparisons = type
      ? compareFields(fields, type, firstContent?.data, secondContent?.data)
      : [];
    if (firstContent?.type === 'accident' && secondContent?.type === 'accident') {
      comparisons.push(...comparePhotos(t, firstContent.data, secondContent.data));
    }
    return {
      differences: comparisons.filter(({ first, second }) => first !== second),
      matches: comparisons.filter(({ first, second }) => first === second && first !== ''),
    };
  };
}
