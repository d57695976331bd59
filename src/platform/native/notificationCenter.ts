import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import {BufferedEmitter} from '../BufferedEmitter';
import type {PushData} from '../notifications';

export async function requestNotificationPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** The library rejects null and boolean values in the data of a local notification. */
export function encodeReminderData(data: PushData): {reminderJson: string} {
  return {reminderJson: JSON.stringify(data)};
}

function decodeData(data: PushData = {}): PushData {
  return typeof data.reminderJson === 'string'
    ? JSON.parse(data.reminderJson)
    : data;
}

/**
 * Emits taps on reminders and on iOS pushes. The library queues the tap that launched the app, and
 * needs its handlers before `AppRegistry.registerComponent`.
 */
export function observeNotificationTaps(): BufferedEmitter<PushData> {
  const taps = new BufferedEmitter<PushData>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      // Not awaited: the app may subscribe only after a sign-in.
      taps.emit(decodeData(detail.notification?.data));
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  return taps;
}
