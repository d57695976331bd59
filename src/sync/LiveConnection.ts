import {getRetryDelayMs} from './backoff';

/** The server refused the token or the membership. A pull establishes what follows from that. */
const REFUSAL_CLOSE_CODES = [4401, 4404];

export interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  clubId: string;
  onChange(): void;
}

/** A reconnecting WebSocket that reports each commit to a club. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Opens a new socket. An existing one is replaced, because a network change can orphan it. */
  connect(): void {
    const {apiUrl, token, clubId, onChange} = this.options;
    this.disconnect();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({token, clubId}));
    socket.onmessage = () => {
      this.failureCount = 0;
      onChange();
    };
    socket.onclose = ({code = 0}) => {
      this.failureCount += 1;
      this.reconnectTimer = setTimeout(
        () => this.connect(),
        getRetryDelayMs(this.failureCount),
      );
      if (REFUSAL_CLOSE_CODES.includes(code)) {
        onChange();
      }
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
