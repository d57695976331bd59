import PushNotificationIOS, {
  type PushNotification,
} from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import {BufferedEmitter} from '../BufferedEmitter';
import type {
  DeviceToken,
  PushData,
  PushGateway,
  PushStatus,
} from '../notifications';
import {
  observeNotificationTaps,
  requestNotificationPermission,
} from './notificationCenter';

const REGISTRATION_TIMEOUT_MS = 15_000;

async function registerWithApns(
  onToken: (deviceToken: DeviceToken) => void,
): Promise<PushStatus> {
  // iOS issues a token even after a denial, and a registered token stops the e-mail fallback.
  if (!(await requestNotificationPermission())) {
    return 'denied';
  }

  // The library can remove only the latest listener of each type.
  PushNotificationIOS.removeEventListener('register');
  PushNotificationIOS.removeEventListener('registrationError');

  return new Promise(resolve => {
    // Offline, iOS reports neither event. The listener remains for the token that arrives later.
    const timer = setTimeout(reportFailure, REGISTRATION_TIMEOUT_MS);

    function reportFailure(): void {
      clearTimeout(timer);
      resolve('unavailable');
    }

    PushNotificationIOS.addEventListener('register', token => {
      clearTimeout(timer);
      onToken({platform: 'ios', token});
      resolve('registered');
    });
    PushNotificationIOS.addEventListener('registrationError', reportFailure);
    // This is the library's only call that starts the registration.
    PushNotificationIOS.requestPermissions().catch(reportFailure);
  });
}

/** Android has no push token, which needs a vendor SDK, so there it reports only reminder taps. */
export function createPushGateway(): PushGateway {
  const hasApns = Platform.OS === 'ios';
  const taps = observeNotificationTaps();
  const deliveries = new BufferedEmitter<PushData>();

  async function deliverPush(push: PushNotification): Promise<void> {
    try {
      await deliveries.emit(push.getData());
      push.finish(PushNotificationIOS.FetchResult.NewData);
    } catch {
      push.finish(PushNotificationIOS.FetchResult.ResultFailed);
    }
  }

  if (hasApns) {
    PushNotificationIOS.addEventListener('notification', deliverPush);
  }

  return {
    register: hasApns ? registerWithApns : async () => 'unavailable',
    onOpen: handler => taps.subscribe(handler),
    onReceive: handler => deliveries.subscribe(handler),
  };
}
