import {indexById} from '../domain/collections';
import type {Operation, OperationResult} from '../services/sync';
import type {ScopedStorage} from './ScopedStorage';
import {StoredList} from './StoredList';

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

/** The persistent queue of a member's writes. */
export class Outbox {
  private readonly list: StoredList<OutboxEntry>;

  constructor(storage: ScopedStorage) {
    this.list = new StoredList(storage, 'outbox');
  }

  get entries(): OutboxEntry[] {
    return this.list.store.getState().rows ?? [];
  }

  async load(): Promise<void> {
    await this.list.loadRows();
  }

  addOperations(operations: Operation[], createdAtMs: number): Promise<void> {
    return this.list.saveRows(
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
    return this.list.saveRows(
      this.entries.flatMap(entry => {
        const result = resultsById.get(entry.id);
        return result ? {...entry, result} : [];
      }),
    );
  }

  /** Marks applied entries as unsent, because a restored server may have lost their effects. */
  resetAppliedEntries(): Promise<void> {
    return this.list.saveRows(
      this.entries.filter(isApplied).map(entry => ({...entry, result: null})),
    );
  }

  removeEntries(ids: string[]): Promise<void> {
    return this.list.removeRows(ids);
  }
}
