import pLimit from 'p-limit';
import {splitIntoChunks} from '../domain/collections';
import type {KeyValueStorage} from '../platform/storage';

// Older SQLite versions on Android accept at most 999 variables in a statement.
const MAX_KEYS_PER_CALL = 500;

/** A write was not stored, usually because the disk is full. */
export class StorageWriteError extends Error {}

/** JSON values under one key prefix. Writes are applied in call order. */
export class ScopedStorage {
  isClosed = false;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async readValue<Value>(name: string): Promise<Value | null> {
    const json = await this.storage.getItem(this.keyPrefix + name);
    return json === null ? null : JSON.parse(json);
  }

  /** Returns the values in the order of `names`, and rejects if one is missing. */
  async readValues<Value>(names: string[]): Promise<Value[]> {
    const values: Value[] = [];
    for (const keys of this.buildKeyChunks(names)) {
      const jsonByKey = await this.storage.getMany(keys);
      for (const key of keys) {
        const json = jsonByKey[key];
        if (json === null) {
          throw new Error(`key=${key} is missing from storage`);
        }
        values.push(JSON.parse(json));
      }
    }
    return values;
  }

  /** Scans all keys of the device, so it must not run before the first render. */
  async listNames(namePrefix: string): Promise<string[]> {
    const fullPrefix = this.keyPrefix + namePrefix;
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(fullPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  /** Stores all of the values or none of them. */
  writeValues(valuesByName: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(valuesByName).map(([name, value]) => [
      this.keyPrefix + name,
      JSON.stringify(value),
    ]);
    return this.runExclusively(async () => {
      if (this.isClosed) {
        throw new StorageWriteError(`keyPrefix=${this.keyPrefix} is closed`);
      }
      try {
        await this.storage.setMany(Object.fromEntries(entries));
      } catch (error) {
        throw new StorageWriteError(String(error));
      }
    });
  }

  removeValues(names: string[]): Promise<void> {
    return this.runExclusively(async () => {
      for (const keys of this.buildKeyChunks(names)) {
        await this.storage.removeMany(keys);
      }
    });
  }

  /** Waits for queued writes, and makes later writes fail. */
  close(): Promise<void> {
    return this.runExclusively(() => {
      this.isClosed = true;
    });
  }

  async erase(): Promise<void> {
    await this.close();
    await this.removeValues(await this.listNames(''));
  }

  private buildKeyChunks(names: string[]): string[][] {
    return splitIntoChunks(
      names.map(name => this.keyPrefix + name),
      MAX_KEYS_PER_CALL,
    );
  }
}
