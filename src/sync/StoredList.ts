import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {upsertRows} from '../domain/collections';
import type {ScopedStorage} from './ScopedStorage';

const INDEX_NAME = 'index';

export function isListIndexName(name: string): boolean {
  return name.endsWith(`/${INDEX_NAME}`);
}

/**
 * A persistent list: one key per row, and an index that orders them. `store` changes only after
 * the change is stored, and its `rows` is null until the list is loaded.
 */
export class StoredList<Row extends {id: string}> {
  readonly store = createStore<{rows: Row[] | null}>(() => ({rows: null}));
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly storage: ScopedStorage,
    private readonly listName: string,
  ) {}

  /** Returns the rows after every update that was requested before this call. */
  readonly loadRows = (): Promise<Row[]> =>
    this.runExclusively(() => this.readRowsOnce());

  saveRows(changedRows: Row[]): Promise<void> {
    return this.updateRows(rows => upsertRows(rows, changedRows));
  }

  removeRows(ids: string[]): Promise<void> {
    const removedIds = new Set(ids);
    return this.updateRows(rows => rows.filter(row => !removedIds.has(row.id)));
  }

  /** Updates run one at a time. Rows are compared by identity, and only changes are written. */
  updateRows(update: (rows: Row[]) => Row[]): Promise<void> {
    return this.runExclusively(async () => {
      const previousRows = await this.readRowsOnce();
      const rows = update(previousRows);
      const ids = new Set(rows.map(row => row.id));
      const storedRows = new Set(previousRows);
      const changedRows = rows.filter(row => !storedRows.has(row));
      const removedRows = previousRows.filter(row => !ids.has(row.id));
      if (changedRows.length === 0 && removedRows.length === 0) {
        return;
      }
      await this.storage.writeValues({
        [this.getName(INDEX_NAME)]: [...ids],
        ...Object.fromEntries(
          changedRows.map(row => [this.getName(row.id), row]),
        ),
      });
      this.store.setState({rows});
      await this.storage.removeValues(
        removedRows.map(row => this.getName(row.id)),
      );
    });
  }

  private getName(suffix: string): string {
    return `${this.listName}/${suffix}`;
  }

  private async readRowsOnce(): Promise<Row[]> {
    const loadedRows = this.store.getState().rows;
    if (loadedRows) {
      return loadedRows;
    }
    const ids = await this.storage.readValue<string[]>(
      this.getName(INDEX_NAME),
    );
    const rows = await this.storage.readValues<Row>(
      (ids ?? []).map(id => this.getName(id)),
    );
    this.store.setState({rows});
    return rows;
  }
}
