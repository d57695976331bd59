import pLimit from 'p-limit';
import {indexById, upsertRows} from '../domain/collections';
import type {Operation, OperationResult} from '../services/sync';
import type {ScopedStorage} from './ScopedStorage';

export const OUTBOX_INDEX_NAME = 'outbox/index';

export interface OutboxEntry {
  id: string;
  operation: Operation;
  createdAtMs: number;
  /** Null until the server's result is stored. */
  result: OperationResult | null;
}

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.result === null;
}

export function isApplied(entry: OutboxEntry): boolean {
  return entry.result?.status === 'applied';
}

export function isRejected(entry: OutboxEntry): boolean {
  return entry.result?.status === 'rejected';
}

function getEntryName(id: string): string {
  return `outbox/${id}`;
}

/**
 * The persistent queue of a member's writes: one key per entry, and an index that orders them.
 * `entries` changes only after the change is stored.
 */
export class Outbox {
  entries: OutboxEntry[] = [];
  private readonly runExclusively = pLimit(1);

  constructor(private readonly storage: ScopedStorage) {}

  async load(): Promise<void> {
    const ids =
      (await this.storage.readValue<string[]>(OUTBOX_INDEX_NAME)) ?? [];
    this.entries = await this.storage.readValues(ids.map(getEntryName));
  }

  addOperations(operations: Operation[], createdAtMs: number): Promise<void> {
    return this.saveEntries(
      operations.map(operation => ({
        id: operation.id,
        operation,
        createdAtMs,
        result: null,
      })),
    );
  }

  saveResults(results: OperationResult[]): Promise<void> {
    const resultsById = indexById(results);
    return this.saveEntries(
      this.entries.flatMap(entry => {
        const result = resultsById.get(entry.id);
        return result ? {...entry, result} : [];
      }),
    );
  }

  /** Marks applied entries as unsent, because a restored server may have lost their effects. */
  resetAppliedEntries(): Promise<void> {
    return this.saveEntries(
      this.entries.filter(isApplied).map(entry => ({...entry, result: null})),
    );
  }

  removeEntries(ids: string[]): Promise<void> {
    return this.runExclusively(async () => {
      const removedIds = new Set(ids);
      const entries = this.entries.filter(entry => !removedIds.has(entry.id));
      await this.storage.writeValues({
        [OUTBOX_INDEX_NAME]: entries.map(entry => entry.id),
      });
      this.entries = entries;
      await this.storage.removeValues(ids.map(getEntryName));
    });
  }

  private saveEntries(changedEntries: OutboxEntry[]): Promise<void> {
    return this.runExclusively(async () => {
      const entries = upsertRows(this.entries, changedEntries);
      await this.storage.writeValues({
        [OUTBOX_INDEX_NAME]: entries.map(entry => entry.id),
        ...Object.fromEntries(
          changedEntries.map(entry => [getEntryName(entry.id), entry]),
        ),
      });
      this.entries = entries;
    });
  }
}
