import type {KeyValueStorage} from '../../src/platform/storage';

export class MemoryStorage implements KeyValueStorage {
  /** While true, `setItem` and `setMany` reject and change nothing. */
  isFull = false;

  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({[key]: value});
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
