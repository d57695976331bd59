import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';
import {createPushGateway} from './pushGateway';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
// The library's own JavaScript runs, over a mock of the native module that it reads on import.
jest.mock('@react-native-community/push-notification-ios', () => {
  require('react-native').NativeModules.RNCPushNotificationIOS = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermissions: jest.fn(async () => ({})),
    onFinishRemoteNotification: jest.fn(),
  };
  return jest.requireActual('@react-native-community/push-notification-ios');
});

const nativeModule = NativeModules.RNCPushNotificationIOS;
const requestPermission = notifee.requestPermission as jest.Mock;
const PUSH_DATA = {
  kind: 'join_request',
  notificationId: 4,
  target: {screen: 'joinRequests', clubId: 'club-1'},
};
const SILENT_PUSH = {
  remote: true,
  notificationId: 'fetch-1',
  aps: {},
  kind: 'refresh',
  clubId: 'club-1',
};

async function emitNativeEvent(name: string, body: object) {
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit(name, body);
  await jest.advanceTimersByTimeAsync(0);
}

function emitToken(deviceToken: string) {
  return emitNativeEvent('remoteNotificationsRegistered', {deviceToken});
}

function emitNotificationEvent(
  method: 'onBackgroundEvent' | 'onForegroundEvent',
  type: EventType,
  data: object,
) {
  const [handleEvent] = (notifee[method] as jest.Mock).mock.lastCall;
  return handleEvent({type, detail: {notification: {data}}});
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  PushNotificationIOS.removeEventListener('notification');
  requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

describe('register', () => {
  test('reports the APNs token', async () => {
    const onToken = jest.fn();
    const statusPromise = createPushGateway().register(onToken);

    await emitToken('a1b2');

    expect(await statusPromise).toBe('registered');
    expect(onToken.mock.calls).toEqual([[{platform: 'ios', token: 'a1b2'}]]);
  });

  test('requests no token after a denial', async () => {
    requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await createPushGateway().register(jest.fn())).toBe('denied');
    expect(nativeModule.requestPermissions).not.toHaveBeenCalled();
  });

  test('is unavailable when APNs refuses the registration', async () => {
    const statusPromise = createPushGateway().register(jest.fn());

    await emitNativeEvent('remoteNotificationRegistrationError', {code: 3000});

    expect(await statusPromise).toBe('unavailable');
  });

  test('reports a token that arrives after the timeout', async () => {
    const onToken = jest.fn();
    const statusPromise = createPushGateway().register(onToken);
    await jest.advanceTimersByTimeAsync(15_000);

    await emitToken('a1b2');

    expect(await statusPromise).toBe('unavailable');
    expect(onToken).toHaveBeenCalledWith({platform: 'ios', token: 'a1b2'});
  });

  test("replaces the previous registration's listener", async () => {
    const gateway = createPushGateway();
    const [previousListener, listener] = [jest.fn(), jest.fn()];
    gateway.register(previousListener);
    gateway.register(listener);

    await emitToken('a1b2');

    expect(previousListener).not.toHaveBeenCalled();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is unavailable on Android, without a prompt', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await createPushGateway().register(jest.fn())).toBe('unavailable');
    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('onOpen', () => {
  test('reports the tap that launched the app to a later subscriber', async () => {
    const gateway = createPushGateway();
    const handler = jest.fn();
    await emitNotificationEvent(
      'onBackgroundEvent',
      EventType.PRESS,
      PUSH_DATA,
    );

    gateway.onOpen(handler);

    expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test("decodes a reminder's data", async () => {
    const handler = jest.fn();
    createPushGateway().onOpen(handler);

    await emitNotificationEvent('onForegroundEvent', EventType.PRESS, {
      reminderJson: '{"standId":null}',
    });

    expect(handler.mock.calls).toEqual([[{standId: null}]]);
  });

  test('ignores a notification that was only delivered', async () => {
    const handler = jest.fn();
    createPushGateway().onOpen(handler);

    await emitNotificationEvent(
      'onForegroundEvent',
      EventType.DELIVERED,
      PUSH_DATA,
    );

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('onReceive', () => {
  test('keeps the background fetch open while the handler runs', async () => {
    const handler = jest.fn(() => new Promise<void>(() => {}));
    createPushGateway().onReceive(handler);

    await emitNativeEvent('remoteNotificationReceived', SILENT_PUSH);

    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({kind: 'refresh', clubId: 'club-1'}),
    );
    expect(nativeModule.onFinishRemoteNotification).not.toHaveBeenCalled();
  });

  test.each([
    ['UIBackgroundFetchResultNewData', () => Promise.resolve()],
    [
      'UIBackgroundFetchResultFailed',
      () => Promise.reject(new Error('offline')),
    ],
  ])(
    'finishes the background fetch with %s',
    async (expectedResult, handler) => {
      createPushGateway().onReceive(handler);

      await emitNativeEvent('remoteNotificationReceived', SILENT_PUSH);

      expect(nativeModule.onFinishRemoteNotification.mock.calls).toEqual([
        ['fetch-1', expectedResult],
      ]);
    },
  );
});
