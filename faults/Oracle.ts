import assert from 'node:assert/strict';

import type { RecordEntry } from '../src/services/storage/RecordEntry';
import { getRecordKey } from '../src/services/storage/storageKeys';

type Row = Pick<RecordEntry, 'type' | 'id' | 'updatedAt' | 'mutationId' | 'data'>;

function isOlder(first: Row, second: Row): boolean {
  const difference = first.updatedAt - second.updatedAt;
  return difference < 0 || (difference === 0 && first.mutationId < second.mutationId);
}

function indexRows(rows: Iterable<Row>): Record<string, Omit<Row, 'type' | 'id'>> {
  return Object.fromEntries(
    Array.from(rows, ({ updatedAt, mutationId, data, ...ref }) => [
      getRecordKey(ref),
      { updatedAt, mutationId, data },
    ]),
  );
}

/** Watches every write to the phones' storage, and so knows what the outcome must be. */
export class Oracle {
  private readonly latestSaves = new Map<string, Row>();
  private readonly acceptedMutationIds = new Set<string>();
  private readonly violations: string[] = [];

  noteAcceptedMutation(mutationId: string): void {
    this.acceptedMutationIds.add(mutationId);
  }

  noteStoredEntry(entry: RecordEntry, previous: RecordEntry | null): void {
    const key = getRecordKey(entry);
    if (previous && isOlder(entry, previous)) {
      this.violations.push(`${key} was replaced by an older version`);
    }
    const isUnsent =
      previous?.version === null && !this.acceptedMutationIds.has(previous.mutationId);
    if (isUnsent && entry.version !== null) {
      this.violations.push(`${key} was replaced by a pull before the server had accepted it`);
    }
    const latest = this.latestSaves.get(key);
    if (!latest || isOlder(latest, entry)) this.latestSaves.set(key, entry);
  }

  assertNoViolation(): void {
    assert.deepEqual(this.violations, [], 'A phone broke a rule while it wrote to its storage');
  }

  assertHoldsLatestSaves(holderName: string, rows: Row[]): void {
    assert.deepEqual(
      indexRows(rows),
      indexRows(this.latestSaves.values()),
      `${holderName} does not hold exactly the latest save of each record`,
    );
  }
}
