import type {Unsubscribe} from './device';

export interface DeviceToken {
  platform: 'ios' | 'android';
  token: string;
}

export type PushData = Record<string, unknown>;
export type PushStatus = 'registered' | 'denied' | 'unavailable';

export interface PushGateway {
  /** Asks for permission and registers with the OS. `onToken` receives each token that it issues. */
  register(onToken: (deviceToken: DeviceToken) => void): Promise<PushStatus>;
  /** Reports taps on notifications, including the tap that launched the app. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
  /** Reports pushes, silent ones included. The OS keeps the app running until `handler` settles. */
  onReceive(handler: (data: PushData) => Promise<void>): Unsubscribe;
}

export interface Reminder {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** Passed to `PushGateway.onOpen` when the reminder is tapped. */
  data: PushData;
}

/** With `inexact`, the OS may show a reminder late. */
export type ReminderPermission = 'granted' | 'inexact' | 'denied';

/** Local notifications, which the OS shows without a network connection. */
export interface ReminderScheduler {
  /** Replaces any reminder with the same id. Resolves to false if permission is denied. */
  scheduleReminder(reminder: Reminder): Promise<boolean>;
  cancelReminder(id: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Never prompts. */
  getPermission(): Promise<ReminderPermission>;
  /** Opens the system setting that resolves `inexact`. */
  openAlarmSettings(): Promise<void>;
}
