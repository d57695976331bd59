import {MemoryStorage} from './MemoryStorage';

/** One app process's access to a device's stored values. A force-quit ends it. */
export class ProcessStorage extends MemoryStorage {
  /** The process is force-quit when it attempts a write or a removal beyond this count. */
  remainingWriteCount = Infinity;

  constructor(override readonly values = new Map<string, string>()) {
    super();
  }

  get isTerminated(): boolean {
    return this.remainingWriteCount < 0;
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    this.countWrite();
    await super.setMany(entries);
  }

  override async removeMany(keys: string[]): Promise<void> {
    this.countWrite();
    await super.removeMany(keys);
  }

  /** Returns the storage of the next process. This process's later writes do not reach it. */
  restartProcess(): ProcessStorage {
    return new ProcessStorage(new Map(this.values));
  }

  private countWrite(): void {
    this.remainingWriteCount -= 1;
    if (this.isTerminated) {
      throw new Error('the process was force-quit');
    }
  }
}
