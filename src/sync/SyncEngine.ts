import isEqual from 'fast-deep-equal';
import {v4 as generateUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {ClubRecords} from '../domain/records';
import type {Clock} from '../platform/device';
import type {KeyValueStorage} from '../platform/storage';
import type {ApiClient} from '../services/client';
import {ConnectionError, hasErrorCode} from '../services/errors';
import {fetchChanges, type Changes, type Cursors} from '../services/sync';
import {estimateClockOffset} from './clockOffset';
import {buildRecoveryOperations} from './logRecovery';
import type {OperationInput} from './operations';
import {isApplied, isUnsent, Outbox, type OutboxEntry} from './Outbox';
import {overlayOutbox} from './overlay';
import {Replica, REPLICA_HEADER_NAME, type PullTiming} from './Replica';
import {runUntilFirstSuccess} from './runUntilFirstSuccess';
import {ScopedStorage} from './ScopedStorage';
import {sendBatch} from './sendBatch';
import {getClubKeyPrefix, type ClubScope} from './storageKeys';
import {isListIndexName} from './StoredList';

const INITIAL_CURSORS: Cursors = {since: 0, logsSince: 0};

export interface SyncState {
  /** The replica with the outbox overlaid. Null until the first page is loaded or pulled. */
  records: ClubRecords | null;
  outbox: OutboxEntry[];
  areLogsLoaded: boolean;
  /** The fraction of the log history that has been pulled, or null when it is complete. */
  historyProgress: number | null;
  syncedAtMs: number | null;
  isSyncing: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  error: Error | null;
  isAccessLost: boolean;
}

interface SyncEngineOptions {
  scope: ClubScope;
  client: ApiClient;
  storage: KeyValueStorage;
  clock: Clock;
}

export function hasSyncFinished(
  state: SyncState,
  previousState: SyncState,
): boolean {
  return previousState.isSyncing && !state.isSyncing;
}

/** Keeps the identity of each table whose content is unchanged, so that no screen re-renders. */
function reuseEqualTables(
  previous: ClubRecords | null,
  next: ClubRecords,
): ClubRecords {
  if (!previous) {
    return next;
  }
  const changedTables = Object.entries(next).filter(
    ([name, table]) => !isEqual(table, previous[name as keyof ClubRecords]),
  );
  return changedTables.length === 0
    ? previous
    : {...previous, ...Object.fromEntries(changedTables)};
}

/** Synchronizes one user's copy of one club. It has no timers; `SyncScheduler` calls `sync`. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    records: null,
    outbox: [],
    areLogsLoaded: false,
    historyProgress: null,
    syncedAtMs: null,
    isSyncing: false,
    error: null,
    isAccessLost: false,
  }));
  readonly scope: ClubScope;
  readonly storage: ScopedStorage;

  private readonly client: ApiClient;
  private readonly clock: Clock;
  private readonly outbox: Outbox;
  private readonly replica: Replica;
  private activeSync: Promise<void> | null = null;
  private isSyncRequested = false;
  private isRebuildRequired = false;

  constructor({scope, client, storage, clock}: SyncEngineOptions) {
    this.scope = scope;
    this.client = client;
    this.clock = clock;
    this.storage = new ScopedStorage(storage, getClubKeyPrefix(scope));
    this.outbox = new Outbox(this.storage);
    this.replica = new Replica(this.storage);
  }

  /** Loads the outbox and everything that the map needs. */
  readonly load = runUntilFirstSuccess(async () => {
    await Promise.all([this.outbox.load(), this.replica.load()]);
    this.publishState();
  });

  readonly loadLogs = runUntilFirstSuccess(async () => {
    await this.load();
    await this.replica.loadLogs();
    this.publishState({areLogsLoaded: true});
  });

  /** Returns the device's time, corrected by its last known offset from the server's. */
  getTimeMs(): number {
    return this.clock.getTimeMs() + (this.replica.header?.clockOffsetMs ?? 0);
  }

  /** Resolves when the operations are stored. If it rejects, none is stored or shown. */
  async enqueueOperations(inputs: OperationInput[]): Promise<void> {
    await this.load();
    await this.outbox.addOperations(
      inputs.map(input => ({...input, id: generateUuid()})),
      this.getTimeMs(),
    );
    this.publishState();
  }

  async dismissRejections(operationIds: string[]): Promise<void> {
    await this.outbox.removeEntries(operationIds);
    this.publishState();
  }

  /**
   * Sends the outbox and pulls every change committed before this call. It never rejects: a
   * failure is reported in the state's `error`.
   */
  sync(): Promise<void> {
    this.isSyncRequested = true;
    // Deferred, so that a store listener that calls `sync` finds `activeSync` set.
    this.activeSync ??= Promise.resolve().then(() => this.runSyncLoop());
    return this.activeSync;
  }

  /** Syncs, unless the latest sync succeeded and the replica already has the club's `version`. */
  async syncToVersion(version: number): Promise<void> {
    await this.activeSync;
    const pulledVersion = this.replica.header?.cursors.since ?? 0;
    if (version > pulledVersion || this.store.getState().error) {
      await this.sync();
    }
  }

  async erase(): Promise<void> {
    await this.storage.close();
    const names = await this.storage.listNames('');
    // Without its header and indexes, an interrupted erase loads as an empty club.
    await this.storage.removeValues([
      REPLICA_HEADER_NAME,
      ...names.filter(isListIndexName),
    ]);
    await this.storage.removeValues(names);
  }

  private async runSyncLoop(): Promise<void> {
    this.store.setState({isSyncing: true});
    while (this.isSyncRequested) {
      this.isSyncRequested = false;
      const error = await this.runSyncCycle().then(
        () => null,
        (cause: Error) => cause,
      );
      this.publishState({error});
    }
    this.activeSync = null;
    this.store.setState({isSyncing: false});
  }

  private async runSyncCycle(): Promise<void> {
    await this.load();
    try {
      await this.pushOperations();
    } catch (error) {
      // A failing /sync must not stop pulls, and only /changes can report an ended membership.
      if (!(error instanceof ConnectionError) || error.hasResponse) {
        await this.pullPage();
      }
      throw error;
    }
    // This pull satisfies the requests made so far, except those for a newly queued operation.
    this.isSyncRequested = this.outbox.entries.some(isUnsent);
    await this.pullPage();
  }

  private async pushOperations(): Promise<void> {
    while (this.outbox.entries.some(isUnsent)) {
      const results = await sendBatch(
        this.client,
        this.scope.clubId,
        this.outbox.entries.filter(isUnsent).map(entry => entry.operation),
      );
      await this.outbox.saveResults(results);
      this.publishState();
    }
  }

  /** Pulls one page, so that new operations are sent between the pages of a long history. */
  private async pullPage(): Promise<void> {
    // Only a pull that begins after an operation's result is certain to include its effect.
    const appliedIds = this.outbox.entries
      .filter(isApplied)
      .map(entry => entry.id);
    const cursors = this.isRebuildRequired
      ? undefined
      : this.replica.header?.cursors;
    const {changes, timing} = await this.fetchPage(cursors ?? INITIAL_CURSORS);

    if (cursors && this.replica.requiresRebuild(changes)) {
      await this.outbox.resetAppliedEntries();
      this.isRebuildRequired = true;
      this.isSyncRequested = true;
      return;
    }
    await this.replica.savePage(changes, timing, !cursors);
    this.isRebuildRequired = false;
    if (changes.hasMore) {
      this.isSyncRequested = true;
      return;
    }
    if (appliedIds.length > 0) {
      await this.outbox.removeEntries(appliedIds);
    }
    if (this.replica.header?.hasPreviousGeneration) {
      await this.recoverLogs();
    }
  }

  private async fetchPage(
    cursors: Cursors,
  ): Promise<{changes: Changes; timing: PullTiming}> {
    const sentAtMs = this.clock.getTimeMs();
    const changes = await fetchChanges(
      this.client,
      this.scope.clubId,
      cursors,
    ).catch(error => {
      this.store.setState({isAccessLost: hasErrorCode(error, 'not_found')});
      throw error;
    });
    const serverTimeMs = Date.parse(changes.serverTime);
    const clockOffsetMs = estimateClockOffset(
      this.replica.header?.clockOffsetMs ?? 0,
      {
        sentAtMs,
        receivedAtMs: this.clock.getTimeMs(),
        serverTimeMs,
      },
    );
    return {changes, timing: {syncedAtMs: serverTimeMs, clockOffsetMs}};
  }

  /** Queues the changes to the user's logs that the rebuilt replica lacks. */
  private async recoverLogs(): Promise<void> {
    await this.loadLogs();
    await this.replica.retirePreviousGenerations(
      async (previousLogs, currentLogsById) => {
        const operations = buildRecoveryOperations(
          previousLogs.filter(log => log.userId === this.scope.userId),
          currentLogsById,
          this.outbox.entries,
        );
        if (operations.length > 0) {
          await this.enqueueOperations(operations);
          this.isSyncRequested = true;
        }
      },
    );
  }

  private publishState(otherFields: Partial<SyncState> = {}): void {
    const {header} = this.replica;
    const replica = this.replica.getRecords();
    this.store.setState({
      records:
        replica &&
        reuseEqualTables(
          this.store.getState().records,
          overlayOutbox(replica, this.outbox.entries, this.scope.userId),
        ),
      outbox: this.outbox.entries,
      syncedAtMs: header?.syncedAtMs ?? null,
      historyProgress:
        header && !header.isHistoryComplete
          ? header.cursors.logsSince / header.cursors.since
          : null,
      ...otherFields,
    });
  }
}
