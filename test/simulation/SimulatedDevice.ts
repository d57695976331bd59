import type {AxiosAdapter} from 'axios';
import type {TestMember} from '../../e2e/support/TestApi';
import type {ClubRecords} from '../../src/domain/records';
import type {Clock} from '../../src/platform/device';
import {createApiClient} from '../../src/services/client';
import type {Operation} from '../../src/services/sync';
import type {OperationInput} from '../../src/sync/operations';
import {isRejected} from '../../src/sync/Outbox';
import {SyncEngine} from '../../src/sync/SyncEngine';
import {ProcessStorage} from '../fakes/ProcessStorage';
import {NETWORK_FAULTS} from '../networkFaults';

/** The app's sync engine with its own storage, clock and radio. */
export class SimulatedDevice {
  storage = new ProcessStorage();
  engine: SyncEngine;
  isOnline = true;
  clockSkewMs = 0;
  /** The operations that the engine reported as saved. */
  readonly savedOperations: Operation[] = [];
  /** The ids of the operations that the engine has shown as rejected. */
  readonly shownRejectionIds = new Set<string>();
  /** Every distinct state of the records that the engine has shown, with the logs loaded. */
  readonly shownRecords = new Set<ClubRecords>();

  constructor(
    readonly member: TestMember,
    private readonly networkAdapter: AxiosAdapter,
    private readonly serverClock: Clock,
  ) {
    this.engine = this.createEngine();
  }

  getRecords(): ClubRecords {
    const {records, error} = this.engine.store.getState();
    if (!records) {
      throw new Error('the engine has records=null', {cause: error});
    }
    return records;
  }

  /** Force-quits the app and launches it. The old process's requests can still arrive. */
  async restartApp(): Promise<void> {
    this.storage = this.storage.restartProcess();
    this.engine = this.createEngine();
    await this.engine.load();
  }

  saveOperation(input: OperationInput): Promise<void> {
    return this.ignoreStorageFault(async () => {
      await this.engine.enqueueOperations([input]);
      const [entry] = this.engine.store.getState().outbox.slice(-1);
      this.savedOperations.push({...input, id: entry.id});
    });
  }

  dismissRejections(): Promise<void> {
    const entries = this.engine.store.getState().outbox.filter(isRejected);
    return this.ignoreStorageFault(() =>
      this.engine.dismissRejections(entries.map(entry => entry.id)),
    );
  }

  clearStorageFaults(): void {
    this.storage.isFull = false;
    this.storage.remainingWriteCount = Infinity;
  }

  private async ignoreStorageFault(action: () => Promise<void>) {
    await action().catch(error => {
      if (!this.storage.isFull && !this.storage.isTerminated) {
        throw error;
      }
    });
  }

  private createEngine(): SyncEngine {
    const {member, storage} = this;
    const isRunning = () => storage === this.storage && !storage.isTerminated;
    const client = createApiClient({
      baseUrl: member.client.getUri(),
      token: member.token,
    });
    client.defaults.adapter = request =>
      this.isOnline && isRunning()
        ? this.networkAdapter(request)
        : NETWORK_FAULTS['a timeout'](request);
    const engine = new SyncEngine({
      scope: {userId: member.user.id, clubId: member.clubId},
      client,
      storage,
      clock: {getTimeMs: () => this.serverClock.getTimeMs() + this.clockSkewMs},
    });
    engine.store.subscribe(({outbox, records, areLogsLoaded}) => {
      if (!isRunning()) {
        return;
      }
      outbox
        .filter(isRejected)
        .forEach(({id}) => this.shownRejectionIds.add(id));
      if (records && areLogsLoaded) {
        this.shownRecords.add(records);
      }
    });
    return engine;
  }
}
