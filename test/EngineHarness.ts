import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import type {ClubRecords} from '../src/domain/records';
import {createApiClient} from '../src/services/client';
import type {Changes} from '../src/services/sync';
import {SyncEngine} from '../src/sync/SyncEngine';
import {buildClubRecords, CLUB_ID, USER_ID} from './builders';
import {FakeClock} from './fakes/FakeClock';
import {ProcessStorage} from './fakes/ProcessStorage';
import {InMemoryApi} from './InMemoryApi';

type SyncPath = '/sync' | '/changes';

/** A sync engine without the app, on fake storage and an `InMemoryApi`. */
export class EngineHarness {
  readonly deviceClock = new FakeClock();
  readonly api: InMemoryApi;
  readonly client = createApiClient({baseUrl: 'https://api.standboard.test'});
  engine: SyncEngine;
  requests: InternalAxiosRequestConfig[] = [];
  /** An adapter here receives its path's requests in place of the API. */
  adaptersByPath: Partial<Record<SyncPath, AxiosAdapter>> = {};

  constructor(
    records: Partial<ClubRecords> = {},
    public storage = new ProcessStorage(),
  ) {
    this.api = new InMemoryApi(buildClubRecords(records), new FakeClock());
    this.client.defaults.adapter = async request => {
      if (this.storage.isTerminated) {
        throw new Error('a force-quit process sends no request');
      }
      this.requests.push(request);
      const adapter =
        this.adaptersByPath[request.url as SyncPath] ?? this.api.adapter;
      const response = await adapter(request);
      // Serialized, so that the engine shares no object with the API.
      return {...response, data: JSON.stringify(response.data)};
    };
    this.engine = this.createEngine();
  }

  get state() {
    return this.engine.store.getState();
  }

  get records() {
    return this.state.records!;
  }

  listRequestPaths() {
    return this.requests.map(request => request.url);
  }

  /** Force-quits the app, and loads what it stored into a new engine. */
  async restartEngine() {
    this.storage = this.storage.restartProcess();
    this.engine = this.createEngine();
    await this.engine.loadLogs();
  }

  /** Resolves, once the API has handled the next request to `path`, to a function that responds. */
  holdNextResponse(path: SyncPath) {
    return new Promise<() => void>(onHandled => {
      this.adaptersByPath[path] = async request => {
        delete this.adaptersByPath[path];
        const response = await this.api.adapter(request);
        return new Promise(respond => onHandled(() => respond(response)));
      };
    });
  }

  /** Serves one log a page. A log's version is its position in `api.records.logs`. */
  enableLogPaging() {
    const buildChanges = this.api.routes['GET /changes'];
    this.api.routes['GET /changes'] = request => {
      const {logs, ...changes} = buildChanges(request) as Changes;
      const logsCursor = Math.min(request.params.logsSince + 1, logs.length);
      return {
        ...changes,
        logs: logs.slice(request.params.logsSince, logsCursor),
        cursor: logs.length,
        logsCursor,
        hasMore: logsCursor < logs.length,
      };
    };
  }

  private createEngine() {
    return new SyncEngine({
      scope: {userId: USER_ID, clubId: CLUB_ID},
      client: this.client,
      storage: this.storage,
      clock: this.deviceClock,
    });
  }
}

/** Returns a harness whose engine has pulled `records`, with an empty request list. */
export async function createSyncedHarness(records: Partial<ClubRecords> = {}) {
  const harness = new EngineHarness(records);
  await harness.engine.sync();
  await harness.engine.loadLogs();
  harness.requests = [];
  return harness;
}
