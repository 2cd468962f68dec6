import type { RecordDataMap, RecordType } from '../../domain/records/recordTypes';
import type { Session } from '../../services/session/SessionManager';
import { getSyncedMutationId, type RecordEntry } from '../../services/storage/RecordEntry';
import {
  createMutation,
  mergeRecordData,
  type MutationTarget,
} from '../../services/storage/recordMutations';
import type { AppThunk } from '../store';

class RecordExistsError extends Error {
  readonly code = 'record_exists';
}

interface RecordSave<T extends RecordType> extends MutationTarget<T> {
  /** Fields that are left out keep their stored values. */
  data: Partial<RecordDataMap[T]>;
}

/** Resolves once the entry is in local storage. The server gets it in the background. */
function writeEntry(createEntry: (session: Session) => RecordEntry): AppThunk {
  return async (_dispatch, _getState, { sessions }) => {
    const session = sessions.getSession();
    await session.storage.updateRecords(() => [createEntry(session)]);
    session.sync.requestSync();
  };
}

export function saveRecord<T extends RecordType>({ data, ...target }: RecordSave<T>): AppThunk {
  return writeEntry((session) => {
    const storedData = session.storage.getRecord(target)?.data;
    return createMutation(session, target, mergeRecordData(session, target.type, storedData, data));
  });
}

export function deleteRecord(target: MutationTarget): AppThunk {
  return writeEntry((session) => createMutation(session, target, null));
}

/** Saves a record under `newId`, which must be unused, and only then deletes the old one. */
export function moveRecord<T extends RecordType>(
  { data, ...source }: RecordSave<T>,
  newId: string,
): AppThunk {
  const target = { type: source.type, id: newId };
  return async (dispatch, _getState, { sessions }) => {
    await dispatch(
      writeEntry((session) => {
        if (session.storage.getRecord(target)?.data) {
          throw new RecordExistsError(`The ${target.type} record ${newId} already exists`);
        }
        const storedData = session.storage.getRecord(source)?.data;
        return createMutation(
          session,
          target,
          mergeRecordData(session, target.type, storedData, data),
        );
      }),
    );
    if (sessions.getSession().storage.getRecord(source)?.data) await dispatch(deleteRecord(source));
  };
}

/** Makes `data`, one of the record's revisions, its whole content. Null keeps the deletion. */
export function resolveConflict<T extends RecordType>({
  data,
  ...target
}: MutationTarget<T> & { data: RecordDataMap[T] | null }): AppThunk {
  return writeEntry((session) => {
    const { baseMutationId = getSyncedMutationId(session.storage.getRecord(target)) } = target;
    return createMutation(session, { ...target, baseMutationId }, data);
  });
}
