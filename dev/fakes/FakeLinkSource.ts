import {BufferedEmitter} from '../../src/platform/BufferedEmitter';
import type {LinkSource, Unsubscribe} from '../../src/platform/device';

export class FakeLinkSource implements LinkSource {
  private readonly urls = new BufferedEmitter<string>();

  constructor(public initialUrl: string | null = null) {}

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    return this.urls.subscribe(listener);
  }

  /** Simulates a link that is opened while the app runs. */
  emitUrl(url: string): void {
    this.urls.emit(url);
  }
}
