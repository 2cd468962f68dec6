import { array, boolean, object, string, type Schema } from 'yup';

import { DATED_RECORD_TYPES } from '../records/recordTypes';
import { optionalDate, requiredChoice } from '../validation/fieldSchemas';
import { isRangeTooLong } from './dateRange';
import { EXPORT_FORMATS, type ExportFormat, type ExportSelection } from './ExportContent';

export interface ExportFormValues extends ExportSelection {
  format: ExportFormat;
}

/** `vehicleIds` are the vehicles on offer, of which at least one must stay selected. */
export function createExportFormSchema(vehicleIds: readonly string[]): Schema<ExportFormValues> {
  return object({
    from: optionalDate.required(),
    to: optionalDate
      .required()
      .test(
        'order',
        'exportRecords.validation.reversedRange',
        (to, { parent }) => to >= parent.from,
      )
      .test(
        'length',
        'exportRecords.validation.rangeTooLong',
        (to, { parent }) => !isRangeTooLong({ from: parent.from, to }),
      ),
    types: array(requiredChoice(DATED_RECORD_TYPES))
      .required()
      .min(1, 'exportRecords.validation.noTypes'),
    excludedVehicleIds: array(string().required())
      .required()
      .test(
        'anyVehicle',
        'exportRecords.validation.noVehicles',
        (excludedIds) =>
          excludedIds.length === 0 || vehicleIds.some((id) => !excludedIds.includes(id)),
      ),
    omitsMoney: boolean().required(),
    format: requiredChoice(EXPORT_FORMATS),
  });
}
