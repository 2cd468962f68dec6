import { toInstant } from '../../domain/dates';
import { fillDerivedFields } from '../../domain/records/derivedFields';
import { isDatedRecordType, type RecordType, type Vehicle } from '../../domain/records/recordTypes';
import { validateRecord } from '../../domain/records/validateRecord';
import type { Services } from '../Services';
import { getSyncedMutationId, type RecordEntry } from './RecordEntry';
import type { UserStorage } from './UserStorage';

interface MutationContext {
  services: Pick<Services, 'clock' | 'generateId'>;
  storage: UserStorage;
}

export interface MutationTarget<T extends RecordType = RecordType> {
  type: T;
  id: string;
  /** The record's `syncedMutationId` when its form opened. Omit it if there is no form. */
  baseMutationId?: string | null;
}

interface OriginFields {
  vehicleId?: string;
  driverName?: string | null;
  plate?: string | null;
  createdAt?: string | null;
}

/** Merges `changes` into `stored`, and fills in the origin fields that are still empty. */
export function mergeRecordData(
  { services, storage }: MutationContext,
  type: RecordType,
  stored: OriginFields | null | undefined,
  changes: object,
): object {
  const data: OriginFields = { ...stored, ...changes };
  const createdAt = data.createdAt ?? toInstant(services.clock.now());
  if (type === 'vehicle') return { ...data, createdAt };
  if (!isDatedRecordType(type)) return data;

  const vehicleEntry = storage.getRecord({ type: 'vehicle', id: data.vehicleId ?? '' });
  const currentPlate = (vehicleEntry?.data as Vehicle | null | undefined)?.plate ?? null;
  const hasChangedVehicle = stored != null && stored.vehicleId !== data.vehicleId;
  return {
    ...data,
    createdAt,
    driverName: data.driverName ?? (storage.data.profile.user.displayName || null),
    plate: hasChangedVehicle ? currentPlate : (data.plate ?? currentPlate),
  };
}

/** The pending entry that gives a record `data`, or deletes it if `data` is null. */
export function createMutation(
  { services, storage }: MutationContext,
  { type, id, baseMutationId }: MutationTarget,
  data: object | null,
): RecordEntry {
  const stored = storage.getRecord({ type, id });
  // A write based on the current version clears a conflict. One with no form behind it, such as a
  // timer tap, must not: the driver has not seen the other version.
  const defaultBase = stored?.hasConflict ? null : getSyncedMutationId(stored);
  const base = baseMutationId === undefined ? defaultBase : baseMutationId;
  return {
    type,
    id,
    data: data && fillDerivedFields(type, validateRecord(type, id, data)),
    version: null,
    // An edit must win over the version that it replaces, also after the clock has gone back.
    updatedAt: Math.max(services.clock.now(), (stored?.updatedAt ?? 0) + 1),
    mutationId: services.generateId(),
    baseMutationId: base,
    hasConflict: stored !== undefined && stored.hasConflict && base !== stored.mutationId,
    rejection: null,
  };
}
