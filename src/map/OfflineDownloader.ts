import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import type {FileStore} from '../platform/files';
import type {ScopedStorage} from '../sync/ScopedStorage';
import type {OfflinePlan} from './offlinePlan';
import {
  computeProgress,
  listEvictableKeys,
  type OfflineProgress,
} from './offlineProgress';
import type {TileCache} from './TileCache';

const RECORD_NAME = 'offlineMap';
const BATCH_SIZE = 12;
// Imagery must not take the space that the outbox and photos need.
const MIN_FREE_BYTE_COUNT = 100e6;

export type OfflineMapStatus =
  | 'checking'
  | 'noArea'
  | 'noImagery'
  | 'downloading'
  | 'paused'
  | 'storageFull'
  | 'removed'
  | 'capped'
  | 'ready';

export interface OfflineMapState {
  status: OfflineMapStatus;
  /** An integer that is 100 only when no tile is pending. */
  percent: number;
  byteCount: number;
}

interface OfflineMapRecord {
  isRemoved: boolean;
  missingKeys: string[];
  /** The tilesets for which `missingKeys` is valid. */
  tilesetsJson: string;
}

function getCompletedStatus(
  plan: OfflinePlan,
  progress: OfflineProgress,
): OfflineMapStatus {
  if (!plan.hasArea) {
    return 'noArea';
  }
  if (progress.isCapped) {
    return 'capped';
  }
  return progress.byteCount > 0 ? 'ready' : 'noImagery';
}

/** Downloads a plan's tiles. Progress is derived from the files, so a restart resumes it. */
export class OfflineDownloader {
  readonly store = createStore<OfflineMapState>(() => ({
    status: 'checking',
    percent: 0,
    byteCount: 0,
  }));

  private readonly runExclusively = pLimit(1);
  private plan: OfflinePlan | null = null;
  private record: OfflineMapRecord | null = null;

  constructor(
    private readonly cache: TileCache,
    private readonly files: FileStore,
    private readonly storage: ScopedStorage,
  ) {}

  startDownload(plan: OfflinePlan): Promise<void> {
    this.plan = plan;
    return this.resumeDownload();
  }

  stopDownload(): void {
    this.plan = null;
    this.cache.abortDownloads();
  }

  /** Downloads the pending tiles. It never rejects: a failure sets the status. */
  async resumeDownload(): Promise<void> {
    if (this.runExclusively.pendingCount === 0) {
      await this.runExclusively(() =>
        this.runDownload().catch(() => this.store.setState({status: 'paused'})),
      );
    }
  }

  /** Removes the tiles, and suspends the download until `restoreDownload`, also after a restart. */
  async removeDownload(): Promise<void> {
    const record = await this.loadRecord();
    record.isRemoved = true;
    // The files go first, because a full disk would refuse the record.
    await this.cache.removeAllTiles();
    this.store.setState({status: 'removed', percent: 0, byteCount: 0});
    await this.saveRecord(record);
  }

  async restoreDownload(): Promise<void> {
    const record = await this.loadRecord();
    record.isRemoved = false;
    await Promise.all([this.saveRecord(record), this.resumeDownload()]);
  }

  private async loadRecord(): Promise<OfflineMapRecord> {
    const storedRecord =
      this.record ??
      (await this.storage.readValue<OfflineMapRecord>(RECORD_NAME));
    this.record ??= storedRecord ?? {
      isRemoved: false,
      missingKeys: [],
      tilesetsJson: '',
    };
    return this.record;
  }

  private saveRecord(record: OfflineMapRecord): Promise<void> {
    record.missingKeys = [...this.cache.missingKeys].filter(key =>
      this.plan?.tilesByKey.has(key),
    );
    return this.storage.writeValues({[RECORD_NAME]: record});
  }

  private restoreMissingKeys(
    record: OfflineMapRecord,
    {tilesets}: OfflinePlan,
  ): void {
    const tilesetsJson = JSON.stringify(tilesets);
    if (tilesetsJson !== record.tilesetsJson) {
      Object.assign(record, {tilesetsJson, missingKeys: []});
      this.cache.missingKeys.clear();
    }
    record.missingKeys.forEach(key => this.cache.missingKeys.add(key));
  }

  private async runDownload(): Promise<void> {
    const [record] = await Promise.all([
      this.loadRecord(),
      this.cache.loadIndex(),
    ]);
    const {plan} = this;
    if (record.isRemoved) {
      this.store.setState({status: 'removed'});
      await this.evictTiles(new Set());
    } else if (plan) {
      this.restoreMissingKeys(record, plan);
      await this.downloadPlan(plan, record);
    }
  }

  private async downloadPlan(
    plan: OfflinePlan,
    record: OfflineMapRecord,
  ): Promise<void> {
    const isCurrent = (): boolean => plan === this.plan && !record.isRemoved;
    while (isCurrent()) {
      const progress = computeProgress(plan, this.cache);
      const {pendingTiles, percent, byteCount} = progress;
      if (pendingTiles.length === 0) {
        this.store.setState({
          status: getCompletedStatus(plan, progress),
          percent,
          byteCount,
        });
        if (progress.missingCount !== record.missingKeys.length) {
          await this.saveRecord(record);
        }
        return this.evictTiles(progress.retainedKeys);
      }
      const hasSpace =
        (await this.files.getFreeByteCount()) >= MIN_FREE_BYTE_COUNT;
      if (!isCurrent()) {
        return;
      }
      this.store.setState({
        status: hasSpace ? 'downloading' : 'storageFull',
        percent,
        byteCount,
      });
      if (!hasSpace) {
        return;
      }
      // One failing tile does not stop the others. A batch without any success pauses the download.
      const results = await Promise.allSettled(
        pendingTiles
          .slice(0, BATCH_SIZE)
          .map(tile => this.cache.downloadTile(tile)),
      );
      if (isCurrent() && results.every(({status}) => status === 'rejected')) {
        return this.store.setState({status: 'paused'});
      }
    }
  }

  private async evictTiles(retainedKeys: Set<string>): Promise<void> {
    const keys = listEvictableKeys(this.cache.byteCountsByKey, retainedKeys);
    await Promise.all(keys.map(key => this.cache.removeTile(key)));
  }
}
