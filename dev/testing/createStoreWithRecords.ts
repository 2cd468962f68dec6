import { fillDerivedFields } from '../../src/domain/records/derivedFields';
import { recordsChanged } from '../../src/redux/slices/recordsSlice';
import { createAppStore, type AppStore } from '../../src/redux/store';
import type { SampleRecord } from '../sampleData/recordBuilders';
import { createMemoryServices } from '../standIns/createMemoryServices';

/** Puts new records into `store` as synced, with no storage or server. */
export function addRecords(store: AppStore, records: readonly SampleRecord[]): void {
  const changes = records.map(({ type, id, data }) => ({
    isPending: false,
    entry: {
      type,
      id,
      data: fillDerivedFields(type, data),
      version: 1,
      updatedAt: 0,
      mutationId: id,
      baseMutationId: null,
      hasConflict: false,
      rejection: null,
    },
  }));
  store.dispatch(recordsChanged(changes));
}

/** A store for selector tests. */
export function createStoreWithRecords(records: readonly SampleRecord[]): AppStore {
  const store = createAppStore(createMemoryServices());
  addRecords(store, records);
  return store;
}
