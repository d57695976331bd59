import {v4 as generateUuid} from 'uuid';
import {BufferedEmitter} from '../../src/platform/BufferedEmitter';
import type {Unsubscribe} from '../../src/platform/device';
import type {
  DeviceToken,
  PushData,
  PushGateway,
  PushStatus,
} from '../../src/platform/notifications';
import type {KeyValueStorage} from '../../src/platform/storage';

const TOKEN_KEY = 'push-token';

export class FakePushGateway implements PushGateway {
  /** The result of `register`. */
  status: PushStatus = 'registered';

  private readonly opens = new BufferedEmitter<PushData>();
  private readonly deliveries = new BufferedEmitter<PushData>();
  private tokenPromise: Promise<string> | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns this device's token, which is the same after a restart. */
  getToken(): Promise<string> {
    this.tokenPromise ??= this.loadToken();
    return this.tokenPromise;
  }

  async register(
    onToken: (deviceToken: DeviceToken) => void,
  ): Promise<PushStatus> {
    if (this.status === 'registered') {
      onToken({platform: 'ios', token: await this.getToken()});
    }
    return this.status;
  }

  onOpen(handler: (data: PushData) => void): Unsubscribe {
    return this.opens.subscribe(handler);
  }

  onReceive(handler: (data: PushData) => Promise<void>): Unsubscribe {
    return this.deliveries.subscribe(handler);
  }

  /** Simulates a tap. Like the tap that launches the app, it waits for the first handler. */
  emitOpen(data: PushData): void {
    this.opens.emit(data);
  }

  /** Simulates a push. Resolves when the app has handled it. */
  emitReceive(data: PushData): Promise<void> {
    return this.deliveries.emit(data);
  }

  private async loadToken(): Promise<string> {
    const token =
      (await this.storage.getItem(TOKEN_KEY)) ??
      generateUuid().replaceAll('-', '');
    await this.storage.setItem(TOKEN_KEY, token);
    return token;
  }
}
