import {FakeWebSocket} from '../../test/fakes/FakeWebSocket';
import {LiveConnection} from './LiveConnection';

jest.mock('./backoff', () => ({
  getRetryDelayMs: (failureCount: number) => failureCount * 1000,
}));

const ABNORMAL_CLOSE_CODE = 1006;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
});
afterEach(() => jest.useRealTimers());

function openConnection() {
  const callbacks = {onVersion: jest.fn(), onRefusal: jest.fn()};
  const connection = new LiveConnection({
    apiUrl: 'https://api.standboard.test',
    token: 'token-1',
    clubId: 'club-1',
    ...callbacks,
  });
  connection.connect();
  return {...callbacks, connection, sockets: FakeWebSocket.instances};
}

function measureReconnectDelayMs(socket: FakeWebSocket) {
  const closedAtMs = jest.now();
  socket.close(ABNORMAL_CLOSE_CODE);
  jest.runOnlyPendingTimers();
  return jest.now() - closedAtMs;
}

test('the token is sent in the first message, and not in the URL', () => {
  const {sockets} = openConnection();

  sockets[0].onopen?.();

  expect(sockets).toMatchObject([
    {
      url: 'wss://api.standboard.test/live',
      sentMessages: [{token: 'token-1', clubId: 'club-1'}],
    },
  ]);
});

test('each version is reported', () => {
  const {sockets, onVersion} = openConnection();

  sockets[0].emitVersion(7);
  sockets[0].emitVersion(9);

  expect(onVersion.mock.calls).toEqual([[7], [9]]);
});

test('reconnections back off until a message arrives', () => {
  const {sockets} = openConnection();

  const firstDelayMs = measureReconnectDelayMs(sockets[0]);
  const secondDelayMs = measureReconnectDelayMs(sockets[1]);
  sockets[2].emitVersion(1);
  const thirdDelayMs = measureReconnectDelayMs(sockets[2]);

  expect([firstDelayMs, secondDelayMs, thirdDelayMs]).toEqual([
    1000, 2000, 1000,
  ]);
});

test.each([
  [4401, 1],
  [4404, 1],
  [ABNORMAL_CLOSE_CODE, 0],
])('close code %i reports %i refusals', (code, expectedCount) => {
  const {sockets, onRefusal} = openConnection();

  sockets[0].close(code);

  expect(onRefusal).toHaveBeenCalledTimes(expectedCount);
});

test('connecting again replaces the socket', () => {
  const {sockets, connection} = openConnection();

  connection.connect();
  jest.runOnlyPendingTimers();

  expect(sockets).toMatchObject([{isClosed: true}, {isClosed: false}]);
});

test('disconnecting cancels a scheduled reconnection', () => {
  const {sockets, connection} = openConnection();
  sockets[0].close(ABNORMAL_CLOSE_CODE);

  connection.disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('a message that arrives after disconnecting is ignored', () => {
  const {sockets, connection, onVersion} = openConnection();

  connection.disconnect();
  sockets[0].emitVersion(2);

  expect(onVersion).not.toHaveBeenCalled();
});
