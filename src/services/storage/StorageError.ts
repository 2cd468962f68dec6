export class StorageError extends Error {
  readonly code = 'storage';
}

/** A `catch` handler for a failed read or write on the phone. */
export function throwStorageError(cause: unknown): never {
  throw new StorageError(`Local storage failed: ${String(cause)}`, { cause });
}
