import type {Adapters} from '../platform/adapters';
import type {Credentials} from '../services/auth';
import type {ApiClient} from '../services/client';
import {ClubRegistry} from './ClubRegistry';
import {LiveConnection} from './LiveConnection';
import {countUnsentLogWork} from './logStorage';
import {isUnsent} from './Outbox';
import {ScopedStorage} from './ScopedStorage';
import {
  FILE_AREAS,
  getClubDirectory,
  getUserDirectory,
  getUserKeyPrefix,
} from './storageKeys';
import {SyncEngine} from './SyncEngine';
import {SyncScheduler} from './SyncScheduler';

interface OpenClub {
  engine: SyncEngine;
  scheduler: SyncScheduler;
  liveConnection: LiveConnection;
  isExitRequested?: boolean;
}

interface SyncManagerOptions {
  adapters: Pick<Adapters, 'apiUrl' | 'clock' | 'files' | 'storage'>;
  client: ApiClient;
  credentials: Credentials;
  onClubRemoved(clubId: string): void;
}

/** Runs the sync engines of all of one user's clubs. */
export class SyncManager {
  readonly store: ClubRegistry['store'];
  readonly storage: ScopedStorage;

  private readonly openClubs = new Map<string, OpenClub>();
  private readonly registry: ClubRegistry;
  private isStarted = false;

  constructor(private readonly options: SyncManagerOptions) {
    this.storage = new ScopedStorage(
      options.adapters.storage,
      getUserKeyPrefix(options.credentials.user.id),
    );
    this.registry = new ClubRegistry(this.storage);
    this.store = this.registry.store;
    this.openRegisteredClubs();
  }

  getEngine(clubId: string): SyncEngine {
    return this.getOrOpenClub(clubId).engine;
  }

  listEngines(): SyncEngine[] {
    return [...this.openClubs.values()].map(club => club.engine);
  }

  /** Syncs now, then polls and listens. Call it again whenever the network returns. */
  start(): void {
    this.isStarted = true;
    this.openClubs.forEach(startClub);
  }

  stop(): void {
    this.isStarted = false;
    this.openClubs.forEach(stopClub);
  }

  async eraseUserData(): Promise<void> {
    const {adapters, credentials} = this.options;
    this.stop();
    await Promise.all(this.listEngines().map(engine => engine.erase()));
    await this.storage.erase();
    await Promise.all(
      FILE_AREAS.map(area =>
        adapters.files.removePath(getUserDirectory(area, credentials.user.id)),
      ),
    );
  }

  /** Erases a club, without a removal notice, once `sendRequest` has left or deleted it. */
  async exitClub(
    clubId: string,
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    const club = this.getOrOpenClub(clubId);
    // Set first, because a pull can report the lost access before the response arrives.
    club.isExitRequested = true;
    try {
      await sendRequest();
      club.engine.store.setState({isAccessLost: true});
    } finally {
      club.isExitRequested = false;
    }
  }

  dismissRemovalNotice(): Promise<void> {
    return this.registry.dismissRemovalNotice();
  }

  private async openRegisteredClubs(): Promise<void> {
    await this.registry.load();
    this.store.getState().clubIds.forEach(id => this.getOrOpenClub(id));
  }

  private getOrOpenClub(clubId: string): OpenClub {
    return this.openClubs.get(clubId) ?? this.openClub(clubId);
  }

  private openClub(clubId: string): OpenClub {
    const {adapters, client, credentials} = this.options;
    const {apiUrl, clock, storage} = adapters;
    const engine = new SyncEngine({
      scope: {userId: credentials.user.id, clubId},
      client,
      storage,
      clock,
    });
    const club: OpenClub = {
      engine,
      scheduler: new SyncScheduler(engine),
      liveConnection: new LiveConnection({
        apiUrl,
        token: credentials.token,
        clubId,
        onVersion: version => engine.syncToVersion(version),
        // Only an HTTP response may end the session or erase the club.
        onRefusal: () => engine.sync(),
      }),
    };
    const unsubscribe = engine.store.subscribe(({isAccessLost}) => {
      if (isAccessLost) {
        unsubscribe();
        // After a failure the club stays in the registry, so the next launch removes it.
        this.removeClub(club).catch(() => {});
      }
    });
    this.openClubs.set(clubId, club);
    this.registry.addClub(clubId);
    if (this.isStarted) {
      startClub(club);
    }
    return club;
  }

  private async removeClub(club: OpenClub): Promise<void> {
    const {scope, store} = club.engine;
    const {records, outbox} = store.getState();
    stopClub(club);
    this.options.onClubRemoved(scope.clubId);
    if (records && !club.isExitRequested) {
      await this.registry.saveRemovalNotice({
        clubId: scope.clubId,
        clubName: records.club.name,
        unsentOperationTypes: outbox
          .filter(isUnsent)
          .map(entry => entry.operation.type),
        ...(await countUnsentLogWork(club.engine)),
      });
    }
    await club.engine.erase();
    await Promise.all(
      FILE_AREAS.map(area =>
        this.options.adapters.files.removePath(getClubDirectory(area, scope)),
      ),
    );
    this.openClubs.delete(scope.clubId);
    await this.registry.removeClub(scope.clubId);
  }
}

function startClub({engine, scheduler, liveConnection}: OpenClub): void {
  if (!engine.store.getState().isAccessLost) {
    scheduler.start();
    liveConnection.connect();
  }
}

function stopClub({scheduler, liveConnection}: OpenClub): void {
  scheduler.stop();
  liveConnection.disconnect();
}
