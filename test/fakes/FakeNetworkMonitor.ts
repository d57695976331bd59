import {BufferedEmitter} from '../../src/platform/BufferedEmitter';
import type {NetworkMonitor, Unsubscribe} from '../../src/platform/device';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new BufferedEmitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  emitChange(isConnected: boolean): void {
    this.changes.emit(isConnected);
  }
}
