import type {Unsubscribe} from './device';

type Listener<Event> = (event: Event) => void | Promise<void>;

/** Buffers events while it has no listener, such as the notification tap that launched the app. */
export class BufferedEmitter<Event> {
  private readonly listeners = new Set<Listener<Event>>();
  private readonly pendingDeliveries: (() => void)[] = [];

  subscribe(listener: Listener<Event>): Unsubscribe {
    this.listeners.add(listener);
    this.pendingDeliveries.splice(0).forEach(deliverEvent => deliverEvent());
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Resolves when every listener has handled `event`. */
  async emit(event: Event): Promise<void> {
    if (this.listeners.size === 0) {
      return new Promise(resolve =>
        this.pendingDeliveries.push(() => resolve(this.emit(event))),
      );
    }
    await Promise.all([...this.listeners].map(listener => listener(event)));
  }
}
