import {getRetryDelayMs} from './backoff';
import {hasSyncFinished, type SyncEngine, type SyncState} from './SyncEngine';

const POLL_INTERVAL_MS = 30_000;

/** Decides when an engine syncs: after each new operation, and on a timer while it is started. */
export class SyncScheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStarted = false;

  constructor(private readonly engine: SyncEngine) {
    engine.store.subscribe((state, previousState) =>
      this.handleStateChange(state, previousState),
    );
  }

  start(): void {
    this.isStarted = true;
    this.failureCount = 0;
    this.engine.sync();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
  }

  private handleStateChange(state: SyncState, previousState: SyncState): void {
    const newestEntry = state.outbox.at(-1);
    if (
      newestEntry?.result === null &&
      newestEntry.id !== previousState.outbox.at(-1)?.id
    ) {
      this.engine.sync();
    }
    if (this.isStarted && hasSyncFinished(state, previousState)) {
      this.failureCount = state.error ? this.failureCount + 1 : 0;
      clearTimeout(this.timer);
      this.timer = setTimeout(
        () => this.engine.sync(),
        state.error ? getRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS,
      );
    }
  }
}
