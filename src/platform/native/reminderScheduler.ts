import {t} from 'i18next';
import {Platform} from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type {ReminderScheduler} from '../notifications';
import {
  encodeReminderData,
  requestNotificationPermission,
} from './notificationCenter';

// The library rejects a timestamp that is not in the future.
const MIN_DELAY_MS = 2_000;

/** On Android the library parses text as HTML, and a reminder can contain a stand's name. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder({id, fireAtMs, title, body, data}) {
    if (!(await requestNotificationPermission())) {
      return false;
    }
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: t('platform.reminderChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: encodeReminderData(data),
        android: {
          channelId,
          category: AndroidCategory.REMINDER,
          smallIcon: 'ic_notification',
        },
        // A reminder that a Focus mode holds back ends in a false overdue alert.
        ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(fireAtMs, Date.now() + MIN_DELAY_MS),
      },
    );
    return true;
  },

  cancelReminder: id => notifee.cancelNotification(id),
  cancelAllReminders: () => notifee.cancelAllNotifications(),

  async getPermission() {
    const {authorizationStatus, android} =
      await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return 'denied';
    }
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? 'inexact'
      : 'granted';
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
