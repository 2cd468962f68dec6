// A user's keys are `<userId>/<name>`. A record's name is `<type>/<id>`. Every other name starts
// with an underscore, so it cannot collide with a record type that a later release adds.

export const RESERVED_PREFIX = '_';
export const PROFILE_NAME = '_profile';
export const SYNC_STATE_NAME = '_sync';
export const PHOTO_PREFIX = '_photo/';
export const LOCAL_VALUE_PREFIX = '_local/';
export const CORRUPT_PREFIX = '_corrupt/';

export interface RecordRef {
  type: string;
  id: string;
}

export function getRecordKey({ type, id }: RecordRef): string {
  return `${type}/${id}`;
}

export function getUserKey(userId: string, name: string): string {
  return `${userId}/${name}`;
}
