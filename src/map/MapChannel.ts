import type {MapCommand, MapState} from './messages';

function findChanges(
  state: MapState,
  previousState: MapState,
): Partial<MapState> {
  return Object.fromEntries(
    Object.entries(state).filter(([key, value]) => {
      const previousValue = previousState[key as keyof MapState];
      return (
        value !== previousValue &&
        JSON.stringify(value) !== JSON.stringify(previousValue)
      );
    }),
  );
}

/** The app's end of the message channel. The page may load late, and may reload at any time. */
export class MapChannel {
  private isReady = false;
  private deferredCameraCommand: MapCommand | null = null;

  constructor(
    private state: MapState,
    private readonly postMessage: (message: string) => void,
  ) {}

  handleReady(): void {
    this.isReady = true;
    this.sendCommand({type: 'setState', changes: this.state});
    if (this.deferredCameraCommand) {
      this.moveCamera(this.deferredCameraCommand);
    }
  }

  /** Sends the fields of `state` whose content has changed. */
  setState(state: MapState): void {
    const changes = findChanges(state, this.state);
    this.state = state;
    if (Object.keys(changes).length > 0) {
      this.sendCommand({type: 'setState', changes});
    }
  }

  /** Sends `command` now or, if no later one replaces it, when the page is ready. */
  moveCamera(command: MapCommand): void {
    this.deferredCameraCommand = this.isReady ? null : command;
    this.sendCommand(command);
  }

  /** Discards `command` if the page is not ready. */
  sendCommand(command: MapCommand): void {
    if (this.isReady) {
      this.postMessage(JSON.stringify(command));
    }
  }
}
