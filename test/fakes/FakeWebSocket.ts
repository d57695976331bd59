/** A socket that stays unopened until a test calls its handlers. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;
  isClosed = false;
  readonly sentMessages: unknown[] = [];

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(json: string): void {
    this.sentMessages.push(JSON.parse(json));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({code});
  }

  emitVersion(version: number): void {
    this.onmessage?.({data: JSON.stringify({version})});
  }
}
