import type {Club, ClubRecords, HuntLog, Role} from '../domain/records';
import type {Changes, Cursors} from '../services/sync';
import {mergeChanges, type ClubTables} from './mergeChanges';
import type {ScopedStorage} from './ScopedStorage';
import {
  joinShards,
  listChangedShards,
  splitIntoShards,
  type Shards,
} from './shards';

export const REPLICA_HEADER_NAME = 'header';

export interface PullTiming {
  syncedAtMs: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

interface ReplicaHeader extends PullTiming {
  epoch: string;
  role: Role;
  club: Club;
  cursors: Cursors;
  shardNames: string[];
  /** Incremented by each rebuild. Logs are stored under it, so the old ones stay recoverable. */
  generation: number;
  hasPreviousGeneration: boolean;
  isHistoryComplete: boolean;
}

function getLogNamePrefix(generation: number): string {
  return `logs/${generation}/`;
}

/** The stored copy of a club's server rows. Its fields change only after the change is stored. */
export class Replica {
  header: ReplicaHeader | null = null;
  private tables: ClubTables | null = null;
  private shards: Shards = new Map();
  /** Includes deleted logs, so that a slower `loadLogs` cannot restore one. */
  private logsById = new Map<string, HuntLog>();
  private logs: HuntLog[] = [];

  constructor(private readonly storage: ScopedStorage) {}

  getRecords(): ClubRecords | null {
    return this.tables && {...this.tables, logs: this.logs};
  }

  /** Loads everything except the logs. */
  async load(): Promise<void> {
    const header =
      await this.storage.readValue<ReplicaHeader>(REPLICA_HEADER_NAME);
    if (header) {
      const shardRows = await this.storage.readValues<unknown[]>(
        header.shardNames,
      );
      this.shards = new Map(
        header.shardNames.map((name, index) => [name, shardRows[index]]),
      );
      this.tables = {
        club: header.club,
        role: header.role,
        ...joinShards(this.shards),
      };
      this.header = header;
    }
  }

  async loadLogs(): Promise<void> {
    // A rebuild during the read replaces `this.logsById`, which discards these outdated logs.
    const {header, logsById} = this;
    if (!header) {
      return;
    }
    const names = await this.storage.listNames(
      getLogNamePrefix(header.generation),
    );
    for (const log of await this.storage.readValues<HuntLog>(names)) {
      if (!logsById.has(log.id)) {
        logsById.set(log.id, log);
      }
    }
    this.refreshLogs();
  }

  requiresRebuild(changes: Changes): boolean {
    return (
      this.header !== null &&
      (changes.epoch !== this.header.epoch ||
        changes.role !== this.header.role ||
        changes.cursor < this.header.cursors.since)
    );
  }

  /** Stores a page with its cursors in one atomic write. A first page replaces the replica. */
  async savePage(
    changes: Changes,
    timing: PullTiming,
    isFirstPage: boolean,
  ): Promise<void> {
    const tables = mergeChanges(isFirstPage ? null : this.tables, changes);
    const shards = splitIntoShards(tables);
    const history =
      this.header && !isFirstPage ? this.header : this.describeNextGeneration();
    const header: ReplicaHeader = {
      ...timing,
      epoch: changes.epoch,
      role: changes.role,
      club: tables.club,
      cursors: {since: changes.cursor, logsSince: changes.logsCursor},
      shardNames: [...shards.keys()],
      generation: history.generation,
      hasPreviousGeneration: history.hasPreviousGeneration,
      isHistoryComplete: history.isHistoryComplete || !changes.hasMore,
    };
    const logNamePrefix = getLogNamePrefix(header.generation);
    await this.storage.writeValues({
      [REPLICA_HEADER_NAME]: header,
      ...Object.fromEntries(listChangedShards(this.shards, shards)),
      ...Object.fromEntries(
        changes.logs.map(log => [logNamePrefix + log.id, log]),
      ),
    });

    const emptyShardNames = [...this.shards.keys()].filter(
      name => !shards.has(name),
    );
    this.header = header;
    this.tables = tables;
    this.shards = shards;
    if (isFirstPage) {
      this.logsById = new Map();
    }
    if (isFirstPage || changes.logs.length > 0) {
      changes.logs.forEach(log => this.logsById.set(log.id, log));
      this.refreshLogs();
    }
    await this.storage.removeValues(emptyShardNames);
  }

  /**
   * Passes `recoverLogs` the logs of the earlier generations and of the current one, which must be
   * loaded, then removes the earlier generations.
   */
  async retirePreviousGenerations(
    recoverLogs: (
      previousLogs: HuntLog[],
      currentLogsById: ReadonlyMap<string, HuntLog>,
    ) => Promise<void>,
  ): Promise<void> {
    if (!this.header) {
      return;
    }
    const currentPrefix = getLogNamePrefix(this.header.generation);
    const names = (await this.storage.listNames('logs/')).filter(
      name => !name.startsWith(currentPrefix),
    );
    await recoverLogs(await this.storage.readValues(names), this.logsById);
    await this.storage.removeValues(names);

    const header = {...this.header, hasPreviousGeneration: false};
    await this.storage.writeValues({[REPLICA_HEADER_NAME]: header});
    this.header = header;
  }

  private describeNextGeneration(): Pick<
    ReplicaHeader,
    'generation' | 'hasPreviousGeneration' | 'isHistoryComplete'
  > {
    return {
      generation: (this.header?.generation ?? 0) + 1,
      hasPreviousGeneration: this.header !== null,
      isHistoryComplete: false,
    };
  }

  private refreshLogs(): void {
    this.logs = [...this.logsById.values()].filter(log => !log.deleted);
  }
}
