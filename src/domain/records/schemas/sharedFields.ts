import {
  optionalInstant,
  optionalInteger,
  optionalText,
  optionalUuid,
} from '../../validation/fieldSchemas';

export const MAX_NAME_LENGTH = 100;
export const MAX_PLATE_LENGTH = 40;
export const MAX_ROUTE_LENGTH = 1000;

export const optionalMeter = optionalInteger(9_999_999);
export const requiredYen = optionalInteger(99_999_999).required();
export const requiredVehicleId = optionalUuid.required('validation.choose');

/** Copied at the first save, so that a later rename does not rewrite history. */
export const originFields = {
  driverName: optionalText(MAX_NAME_LENGTH),
  plate: optionalText(MAX_PLATE_LENGTH),
  createdAt: optionalInstant,
};
