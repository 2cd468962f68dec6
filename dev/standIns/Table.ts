/** The state of a stand-in that a phone keeps across launches. */
export interface Table<Value> {
  readonly rows: ReadonlyMap<string, Value>;
  /** Updates `rows` at once, and resolves when the change is durable. `undefined` deletes a key. */
  write: (changes: [string, Value | undefined][]) => Promise<void>;
}

export function createMemoryTable<Value>(initialRows: [string, Value][] = []): Table<Value> {
  const rows = new Map(initialRows);
  return {
    rows,
    async write(changes) {
      for (const [key, value] of changes) {
        if (value === undefined) {
          rows.delete(key);
        } else {
          rows.set(key, value);
        }
      }
    },
  };
}
