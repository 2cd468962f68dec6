import { useMemo } from 'react';

import type { RecordDataMap, RecordType, StoredRecord } from '../domain/records/recordTypes';
import { useAppDispatch, useAppSelector, useAppStore } from '../redux/hooks';
import { selectRecord, selectSyncedMutationId } from '../redux/selectors/records';
import { deleteRecord, moveRecord, saveRecord } from '../redux/thunks/records';

export interface RecordEditor<T extends RecordType> {
  record: StoredRecord<T> | undefined;
  /** With a different `newId`, moves the record, or rejects with `record_exists`. */
  save: (data: Partial<RecordDataMap[T]>, newId?: string) => Promise<void>;
  remove: () => Promise<void>;
}

/** Bases each write on the version that the form opened, so the server can detect a conflict. */
export function useRecordEditor<T extends RecordType>(type: T, id: string): RecordEditor<T> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const record = useAppSelector((state) => selectRecord(state, type, id));

  const actions = useMemo((): Omit<RecordEditor<T>, 'record'> => {
    const target = { type, id, baseMutationId: selectSyncedMutationId(store.getState(), type, id) };
    return {
      save: (data, newId = id) =>
        dispatch(
          newId === id ? saveRecord({ ...target, data }) : moveRecord({ ...target, data }, newId),
        ),
      remove: () => dispatch(deleteRecord(target)),
    };
  }, [dispatch, id, store, type]);

  return { record, ...actions };
}
