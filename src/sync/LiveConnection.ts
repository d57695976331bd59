import {getRetryDelayMs} from './backoff';

const REFUSAL_CLOSE_CODES = [4401, 4404];

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  clubId: string;
  /** Called with the club's version after subscribing, and after each commit. */
  onVersion(version: number): void;
  /** Called when the server refuses the token or the membership. */
  onRefusal(): void;
}

/** A reconnecting WebSocket that reports each commit to a club. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Opens a new socket. An existing one is replaced, because a network change can orphan it. */
  connect(): void {
    const {apiUrl, token, clubId, onVersion, onRefusal} = this.options;
    this.disconnect();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({token, clubId}));
    socket.onmessage = ({data}) => {
      this.failureCount = 0;
      onVersion(JSON.parse(data).version);
    };
    socket.onclose = ({code = 0}) => {
      this.failureCount += 1;
      this.reconnectTimer = setTimeout(
        () => this.connect(),
        getRetryDelayMs(this.failureCount),
      );
      if (REFUSAL_CLOSE_CODES.includes(code)) {
        onRefusal();
      }
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
